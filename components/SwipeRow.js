import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useGestureClaim } from '@/src/platform/useGestureClaim';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';

const ACTION_WIDTH = 92;

/** A row that slides left to show `actions`, each `{ title, isDestructive?, onPress }`. */
export function SwipeRow({ actions, children }) {
  const styles = useStyles();
  const rowRef = useRef(null);
  const [isOpen, setOpen] = useState(false);
  useGestureClaim(rowRef, () => isOpen);

  // Closed, the buttons are left out, so that a keyboard or screen reader never lands on them.
  const renderActions = (_progress, _translation, swipeable) => (
    <View style={[styles.actions, { width: ACTION_WIDTH * actions.length }]}>
      {isOpen &&
        actions.map(({ title, isDestructive, onPress }) => (
          <Tappable
            key={title}
            label={title}
            style={[styles.action, isDestructive && styles.destructive]}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
          >
            <Text variant="barLabel" tone="surface">
              {title}
            </Text>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
    >
      <View ref={rowRef}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  destructive: { backgroundColor: colors.bad },
}));
