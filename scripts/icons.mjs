import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { systemChromium } from './browser.mjs';

const drawing = readFileSync('assets/icon.svg', 'utf8');

// Android crops an adaptive icon to its middle two thirds.
const ICONS = [
  { path: 'assets/icon.png', background: '#1C2227', padding: '4%' },
  { path: 'assets/icon-foreground.png', background: 'transparent', padding: '19%' },
];

const browser = await chromium.launch({ executablePath: systemChromium });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { path, background, padding } of ICONS) {
  await page.setContent(
    `<body style="margin:0;padding:${padding};background:${background}">${drawing}`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
