import { StyleSheet } from 'react-native';
import { layout, Row } from '@/components/Row';
import { Heading, Text } from '@/components/Text';
import { useIsLargeText } from '@/components/typography';
import { COMPARTMENT_NAME } from '@/src/format/labels';
import { formatTotal } from '@/src/format/units';

export function GroupHeading({ compartment, grams, unitMode, isEmpty, style }) {
  const isLargeText = useIsLargeText();
  return (
    <Row style={[styles.heading, style]}>
      <Heading variant="tag" numberOfLines={1} style={layout.fill}>
        {COMPARTMENT_NAME[compartment]}
      </Heading>
      <Text variant="small" tone="muted">
        {isEmpty ? 'Empty' : formatTotal(grams, isLargeText ? 'g' : unitMode)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 4 } });
