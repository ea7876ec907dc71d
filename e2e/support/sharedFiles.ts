import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

export interface SharedFile {
  name: string;
  content: Buffer;
}

/** Runs action and returns the file that it hands to the share sheet's stand-in. */
export async function catchSharedFile(
  page: Page,
  action: () => Promise<unknown>,
): Promise<SharedFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Prints the HTML that stands in for a PDF with Chromium, and reads it with pdftotext. */
export async function printReport(
  page: Page,
  html: string,
): Promise<{ content: Buffer; text: string }> {
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  const content = await reportPage.pdf({ preferCSSPageSize: true });
  await reportPage.close();

  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: content }).toString();
  return { content, text };
}

/** Runs action and prints the report that it shares. */
export async function catchSharedPdf(
  page: Page,
  action: () => Promise<unknown>,
): Promise<SharedFile & { text: string; pageTexts: string[] }> {
  const report = await catchSharedFile(page, action);
  const { content, text } = await printReport(page, report.content.toString());
  return {
    name: report.name.replace(/\.html$/, ''),
    content,
    text,
    pageTexts: text.split('\f').slice(0, -1),
  };
}

/** Writes `<outputPrefix>-<page number>.png` for each page of pdf. */
export function renderPdfPages(pdf: SharedFile, outputPrefix: string): void {
  execFileSync('pdftoppm', ['-png', '-r', '80', '-', outputPrefix], { input: pdf.content });
}
