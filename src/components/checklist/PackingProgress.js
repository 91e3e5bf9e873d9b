import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Meter } from '@/components/Meter';
import { layout, Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { MARGIN, themedStyles } from '@/components/theme';
import { progressOf } from '@/src/engine/checklist';
import { formatPercent } from '@/src/format/figures';
import { formatNumber, formatTotal } from '@/src/format/units';

export function PackingProgress({ lines, unitMode, onReset }) {
  const styles = useStyles();
  const { total, remaining, percent, packedCount, count } = progressOf(lines);
  return (
    <View style={styles.progress}>
      <Row style={layout.spread}>
        <Text variant="title">
          {formatNumber(packedCount)} of {formatNumber(count)} packed
        </Text>
        <Text variant="title" testID="progress">
          {formatPercent(percent)}
        </Text>
      </Row>
      <Meter label="Packed, by weight" percent={percent} />
      <Row>
        <View accessible style={layout.fill}>
          <Text variant="figure" testID="remaining">
            {formatTotal(remaining, unitMode)}
          </Text>
          <Text variant="small" tone="muted">
            remaining of {formatTotal(total, unitMode)}
          </Text>
        </View>
        <Button
          title="Reset all to ready"
          disabled={packedCount === 0}
          onPress={onReset}
          style={styles.reset}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: {
    gap: 6,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  reset: { maxWidth: '50%' },
}));
