import { useEffect } from 'react';

/** While `onBack` is set, the browser's Back calls it instead. The router cannot stop that Back itself. */
export function useBrowserBack(onBack) {
  useEffect(() => {
    if (!onBack) return undefined;
    function intercept(event) {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    }
    window.navigation?.addEventListener('navigate', intercept);
    return () => window.navigation?.removeEventListener('navigate', intercept);
  }, [onBack]);
}
