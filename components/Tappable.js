import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from './theme';

/** Anything that can be tapped: thumb-sized, named for screen readers, and visibly pressed. */
export function Tappable({ label, role = 'button', style, onPress, disabled, ...props }) {
  if (!label) throw new Error('A Tappable needs a label');

  // Browsers give Space to buttons alone.
  function pressOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
