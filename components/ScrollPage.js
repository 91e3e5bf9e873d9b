import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from '@/src/platform/keyboard';
import { FOOTER_HEIGHT, MARGIN } from './theme';

// Room for the error line under the focused field, and for a footer riding on the keyboard.
const ABOVE_KEYBOARD = 32 + FOOTER_HEIGHT;

export const ScrollPage = ({ children }) => (
  <KeyboardAwareScrollView
    bottomOffset={ABOVE_KEYBOARD}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: MARGIN, gap: MARGIN } });
