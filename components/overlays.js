import { Keyboard } from 'react-native';
import { create } from 'zustand';

const TOAST_MS = { info: 2800, error: 7000 };

// At most one of each: a new sheet or toast takes the place of the last.
export const useOverlays = create(() => ({ sheet: null, floating: null, toast: null }));

let lastKey = 0;
let toastTimer;

export function openSheet(element) {
  Keyboard.dismiss();
  useOverlays.setState({ sheet: { key: ++lastKey, element } });
}

export const closeSheet = () => useOverlays.setState({ sheet: null });

/** Keeps an element above the page until the returned function is called. */
export function float(element) {
  useOverlays.setState({ floating: element });
  return () =>
    useOverlays.setState(({ floating }) => ({ floating: floating === element ? null : floating }));
}

export function hideToast() {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: null });
}

export function showToast(text, kind = 'info') {
  clearTimeout(toastTimer);
  useOverlays.setState({ toast: { text, kind } });
  toastTimer = setTimeout(hideToast, TOAST_MS[kind]);
}
