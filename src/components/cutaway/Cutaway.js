import { StyleSheet, View } from 'react-native';
import { COMPARTMENTS } from '@/src/engine/compartments';
import { describeBalance } from '@/src/format/sentences';
import { Band } from './Band';
import { Hiker } from './Hiker';
import { labelPlaces } from './labelPlaces';
import { GhostMarker, Marker } from './Marker';
import { ZoneButton } from './ZoneButton';
import { ZoneShape } from './ZoneShape';

export function Cutaway({
  ref,
  geometry,
  load,
  balance,
  stage,
  previews,
  over,
  ghost,
  onZonePress,
}) {
  const places = labelPlaces(geometry, balance?.center);
  return (
    <View
      ref={ref}
      testID="cutaway"
      collapsable={false}
      style={{ width: geometry.width, height: geometry.height }}
    >
      <View
        accessible
        role="img"
        aria-label={`The pack from the side, at the ${stage} of the trip. ${describeBalance(balance)}`}
        style={StyleSheet.absoluteFill}
      >
        <Hiker geometry={geometry} />
        {COMPARTMENTS.map((compartment) => (
          <ZoneShape
            key={compartment}
            zone={geometry.zones[compartment]}
            share={balance ? load[compartment] / balance.total : 0}
            isLit={compartment === over}
          />
        ))}
        <Band band={geometry.band} />
        {balance && <Marker point={geometry.pointOf(balance.center)} backX={geometry.pack.x} />}
        {ghost && <GhostMarker point={geometry.pointOf(ghost.center)} />}
      </View>
      {COMPARTMENTS.map((compartment) => (
        <ZoneButton
          key={compartment}
          compartment={compartment}
          zone={geometry.zones[compartment]}
          places={places[compartment]}
          grams={load[compartment]}
          preview={previews?.[compartment]}
          onPress={onZonePress}
        />
      ))}
    </View>
  );
}
