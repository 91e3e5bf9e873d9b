import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announceStatus } from '@/src/platform/announce';
import { KeyboardStickyView } from '@/src/platform/keyboard';
import { useOverlays } from './overlays';
import { Text } from './Text';
import { RADIUS, TAB_BAR_HEIGHT, themedStyles } from './theme';

export function Toast() {
  const styles = useStyles();
  const toast = useOverlays((overlays) => overlays.toast);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 16;

  useEffect(() => {
    if (toast) announceStatus(toast.text);
  }, [toast]);

  return (
    <KeyboardStickyView style={[styles.host, { bottom }]}>
      <View role="status" testID="toast-host">
        {toast && (
          <Text variant="tag" tone="surface" style={[styles.toast, styles[toast.kind]]}>
            {toast.text}
          </Text>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  // Touches pass through, so a toast never blocks the chip under it.
  host: { position: 'absolute', left: 12, right: 12, pointerEvents: 'none' },
  toast: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS, overflow: 'hidden' },
  info: { backgroundColor: colors.ink },
  error: { backgroundColor: colors.bad },
}));
