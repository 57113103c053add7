import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../../e2e/support/chromium';
import { ROOT } from '../web/project';
import { ADAPTIVE_FOREGROUND, MONOCHROME, ROUNDED_ICON, SQUARE_ICON, widgetSketch } from './drawings';

const PICTURES: readonly [path: string, drawing: string, width: number, height?: number][] = [
  ['assets/icon.png', SQUARE_ICON, 1024],
  ['assets/android-foreground.png', ADAPTIVE_FOREGROUND, 1024],
  ['assets/android-monochrome.png', MONOCHROME, 1024],
  ['assets/splash.png', ROUNDED_ICON, 512],
  ['assets/widget-small.png', widgetSketch(1), 320],
  ['assets/widget-medium.png', widgetSketch(2), 640, 320],
  ['public/icons/apple-touch.png', SQUARE_ICON, 180],
  ['public/icons/192.png', ROUNDED_ICON, 192],
  ['public/icons/512.png', ROUNDED_ICON, 512],
  ['public/icons/maskable.png', SQUARE_ICON, 512],
];

async function renderIcons(): Promise<void> {
  writeFileSync(join(ROOT, 'public/icons/icon.svg'), ROUNDED_ICON);
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const [path, drawing, width, height = width] of PICTURES) {
    await page.setViewportSize({ width, height });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${drawing}`);
    await page.screenshot({ path: join(ROOT, path), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
