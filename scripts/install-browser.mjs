import { execSync } from 'node:child_process';
import { systemChromium } from './browser.mjs';

if (!systemChromium) execSync('npx playwright install --with-deps chromium', { stdio: 'inherit' });
