import { Fragment } from 'react';
import { View } from 'react-native';
import { useOverlays } from './overlays';
import { layout } from './Row';
import { MAX_PAGE_WIDTH, themedStyles } from './theme';
import { Toast } from './Toast';

const Floating = () => useOverlays((overlays) => overlays.floating);

export function OverlayHost({ children }) {
  const styles = useStyles();
  const sheet = useOverlays((overlays) => overlays.sheet);
  const isCovered = sheet !== null;
  return (
    <View style={styles.window}>
      <View style={styles.page}>
        <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={layout.fill}>
          {children}
        </View>
        <Floating />
        {sheet && <Fragment key={sheet.key}>{sheet.element}</Fragment>}
        <Toast />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.bar },
  page: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, overflow: 'hidden' },
}));
