import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** A Chromium on the PATH. Where there is none, Playwright uses its own. */
export const systemChromium = NAMES.map((name) => which.sync(name, { nothrow: true })).find(
  Boolean,
);
