// On a phone nothing else writes to the app's storage.
export const onOutsideChange = () => () => {};
