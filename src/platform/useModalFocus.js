import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';

/** Takes a screen reader to a sheet's title, and gives the sheet Android's Back. */
export function useModalFocus(titleRef, onDismiss) {
  useEffect(() => {
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, [titleRef]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
