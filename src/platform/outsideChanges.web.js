/** Calls back when another tab may have written to storage. Returns the way to stop. */
export function onOutsideChange(callback) {
  const listeners = new AbortController();
  const { signal } = listeners;
  window.addEventListener('storage', () => callback(), { signal });
  // A page in the back-forward cache gets no storage events.
  window.addEventListener('pageshow', (event) => event.persisted && callback(), { signal });
  return () => listeners.abort();
}
