import { expect, type FileChooser, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import type { TestAccount } from './account';
import { pressButton } from './app';

export const getDemoFilePath = (name: string): string => `server/dev/demo/files/${name}`;

/** Answers the picker that a row of the open "add a file" sheet launches. */
export async function chooseFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  rowName = /^Choose a file/,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, rowName),
  ]);
  await chooser.setFiles(files);
}

/** In a browser, expo-camera reports that it is ready before the video has its first frame. */
export async function takePhoto(page: Page): Promise<void> {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await pressButton(page, 'Take photo');
}

export async function addItemPhoto(page: Page, itemName: string, fileName: string): Promise<void> {
  await pressButton(page, `Add photo of ${itemName}`);
  await chooseFiles(page, getDemoFilePath(fileName), /^Choose from photos/);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function downloadMedia({ client }: TestAccount, mediaId: string): Promise<Buffer> {
  const request = () => client.get(`/media/${mediaId}`, { responseType: 'arraybuffer' });
  await expect(request).toPass({ timeout: 15_000 });
  return (await request()).data;
}

/** Returns the pixel size of each JPEG in pdf, such as "640x480". */
export function listPdfPhotoSizes(pdf: Buffer): string[] {
  const listing = execFileSync('pdfimages', ['-list', '-'], { input: pdf }).toString();
  return [...listing.matchAll(/image +(\d+) +(\d+) .* jpeg/g)].map(
    ([, width, height]) => `${width}x${height}`,
  );
}
