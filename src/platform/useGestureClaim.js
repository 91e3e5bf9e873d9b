// On a phone an active gesture already cancels scrolling and presses.
export function useGestureClaim() {}
