import type { Page } from '@playwright/test';
import { openMoreRow } from './app';
import { chooseFiles } from './media';
import type { SharedFile } from './sharedFiles';

/** Answers the Import screen's picker with a file, or with the server fixture of that name. */
export async function chooseImportFile(page: Page, file: string | SharedFile): Promise<void> {
  const pickedFile =
    typeof file === 'string'
      ? `server/tests/imports/fixtures/${file}`
      : { name: file.name, mimeType: 'text/csv', buffer: file.content };
  await chooseFiles(page, pickedFile);
}

export async function startImport(page: Page, file: string | SharedFile): Promise<void> {
  await openMoreRow(page, 'Import');
  await chooseImportFile(page, file);
}

export function buildCsvFile(name: string, lines: string[]): SharedFile {
  return { name, content: Buffer.from(lines.join('\n')) };
}
