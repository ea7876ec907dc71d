import { test, type Page } from '@playwright/test';

// Skia draws a chart some frames after its container has a size.
const DRAW_DELAY_MS = 500;

/** Writes screenshots/<project>/<name>.png. height also writes <name>-full.png, for a long screen. */
export async function captureScreen(page: Page, name: string, height?: number): Promise<void> {
  await page.waitForTimeout(DRAW_DELAY_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  if (height === undefined) return;

  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height });
  await captureScreen(page, `${name}-full`);
  await page.setViewportSize(viewport);
}
