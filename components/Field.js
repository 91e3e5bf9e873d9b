import { useEffect, useId } from 'react';
import { TextInput, View } from 'react-native';
import { announceStatus } from '@/src/platform/announce';
import { layout } from './Row';
import { Text } from './Text';
import { RADIUS, themedStyles, TOUCH_SIZE, useColors } from './theme';
import { typeStyles, VARIANTS } from './typography';

export function Input({ label, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={VARIANTS.body.maxScale}
      style={[typeStyles.body, styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

export function Field({ label, error, ...props }) {
  const styles = useStyles();
  const errorId = useId();

  useEffect(() => {
    if (error) announceStatus(error);
  }, [error]);

  return (
    <View style={layout.stack}>
      <Text variant="tag">{label}</Text>
      <Input
        label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        style={error && styles.invalid}
        {...props}
      />
      {error && (
        <Text id={errorId} role="alert" variant="small" tone="bad">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
    color: colors.ink,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  invalid: { borderColor: colors.bad },
}));
