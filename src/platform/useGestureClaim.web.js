import { useEffect, useRef } from 'react';

/** While `isActive`, keeps the browser from scrolling the view or ending the gesture in a click. */
export function useGestureClaim(viewRef, isActive) {
  const claim = useRef({ isActive: false, ownsClick: false });

  useEffect(() => {
    claim.current = { isActive, ownsClick: isActive || claim.current.ownsClick };
  }, [isActive]);

  useEffect(() => {
    const listeners = new AbortController();
    // Attached at mount: a touchmove listener added during a touch cannot stop its scroll.
    const on = (type, listener) =>
      viewRef.current.addEventListener(type, listener, {
        capture: true,
        passive: false,
        signal: listeners.signal,
      });

    on(
      'touchmove',
      (event) => claim.current.isActive && event.cancelable && event.preventDefault(),
    );
    on('contextmenu', (event) => claim.current.isActive && event.preventDefault());
    on('pointerdown', () => (claim.current.ownsClick = false));
    // A click from a keyboard or screen reader has a detail of 0.
    on('click', (event) => claim.current.ownsClick && event.detail > 0 && event.stopPropagation());
    return () => listeners.abort();
  }, [viewRef]);
}
