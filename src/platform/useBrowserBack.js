// A phone's Back goes through the navigator, which can be stopped there.
export function useBrowserBack() {}
