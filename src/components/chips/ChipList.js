import { useDeferredValue, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from '@/components/Row';
import { useGestureClaim } from '@/src/platform/useGestureClaim';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { chipsBetween } from './chipGrid';

const SCROLL_STEP = 100;
const OVERSCAN = 320;

/**
 * Mounts only the chips near the screen. They are siblings keyed by entry, not rows, so a move
 * shifts its neighbours without rendering their contents again, and focus stays with the entry.
 */
export function ChipList({
  ref,
  viewportRef,
  gridRef,
  grid,
  viewportHeight,
  header,
  load,
  stage,
  unitMode,
  gesture,
  lifted,
  over,
  onChipPress,
}) {
  const scrollRef = useRef(null);
  const [scrolled, setScrolled] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  // The first frame holds only what can be seen.
  const overscan = useDeferredValue(OVERSCAN, 0);
  const animated = !useReducedMotion();
  useGestureClaim(gridRef, Boolean(lifted));

  const gridTop = header ? headerHeight : 0;
  const top = Math.min(scrolled - gridTop, grid.height - viewportHeight) - overscan;
  const bottom = scrolled - gridTop + viewportHeight + overscan;

  useImperativeHandle(ref, () => ({
    showGroup(compartment) {
      const { y } = grid.groups.find((group) => group.compartment === compartment);
      scrollRef.current.scrollTo({ y: gridTop + y, animated });
    },
  }));

  return (
    <View ref={viewportRef} testID="bench-viewport" collapsable={false} style={layout.fill}>
      <ScrollView
        ref={scrollRef}
        testID="bench-list"
        scrollEnabled={!lifted}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setScrolled(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)
        }
      >
        {header && (
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {header}
          </View>
        )}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            ref={gridRef}
            collapsable={false}
            testID="bench-grid"
            style={{ height: grid.height }}
          >
            {grid.groups.flatMap((group) => [
              <ChipGroup
                key={`group ${group.compartment}`}
                compartment={group.compartment}
                y={group.y}
                height={group.height}
                headingHeight={grid.headingHeight}
                grams={load[group.compartment]}
                unitMode={unitMode}
                isEmpty={group.lines.length === 0}
                isLit={group.compartment === over}
              />,
              ...chipsBetween(grid, group, top, bottom).map(({ line, x, y }) => (
                <Chip
                  key={`chip ${line.entry.id}`}
                  line={line}
                  x={x}
                  y={y}
                  width={grid.chipWidth}
                  height={grid.chipHeight}
                  isUsedUp={stage === 'end' && line.item.consumable}
                  isLifted={line === lifted}
                  onPress={onChipPress}
                />
              )),
            ])}
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}
