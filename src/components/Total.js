import { View } from 'react-native';
import { layout, Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatConversions, formatGrams } from '@/src/format/units';

/** A named weight, with kilograms and pounds under it when the hiker wants them. */
export function Total({ label, grams, unitMode, labelVariant = 'body', testID }) {
  const conversions = formatConversions(grams, unitMode);
  return (
    <View accessible>
      <Row style={layout.spread}>
        <Text variant={labelVariant} tone="muted">
          {label}
        </Text>
        <Text variant="figure" testID={testID}>
          {formatGrams(grams)}
        </Text>
      </Row>
      {conversions && (
        <Text variant="small" tone="muted" style={layout.endText}>
          {conversions}
        </Text>
      )}
    </View>
  );
}
