import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { Launcher } from 'chrome-launcher';

/** The path of a Chromium or Chrome: the one in CHROME_PATH, else the system's, else Playwright's own download. */
export function findBrowser(): string {
  const installed = process.env.CHROME_PATH || Launcher.getInstallations()[0];
  if (installed) return installed;

  const downloaded = chromium.executablePath();
  if (!existsSync(downloaded))
    spawnSync('npx playwright install --no-shell chromium', { shell: true, stdio: 'inherit' });
  if (existsSync(downloaded)) return downloaded;
  throw new Error(
    'The browser tests need Chrome or Chromium, and none could be found or downloaded. Install one ' +
      '(on Debian: sudo apt-get install chromium), or set CHROME_PATH to its executable.',
  );
}
