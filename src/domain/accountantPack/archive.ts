import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { ReceiptFile } from './receiptFiles';

export interface PackFiles {
  summaryPdf: Uint8Array;
  transactionsCsv: string;
  receipts: readonly ReceiptFile[];
  /** Resolves to null if the file cannot be loaded. A rejection ends the archive unfinished. */
  loadReceipt: (mediaId: string) => Promise<Uint8Array | null>;
}

function buildMissingReceiptsText(receipts: readonly ReceiptFile[]): string {
  const lines = [
    'These receipts are recorded in Deedbook but could not be loaded when this pack was made.',
    '',
    ...receipts.map(({ name }) => name),
  ];
  return `${lines.join('\r\n')}\r\n`;
}

/**
 * Passes the ZIP to writeChunk in order, with one receipt in memory at a time. Resolves to the
 * receipts that could not be loaded.
 */
export async function writePackArchive(
  { summaryPdf, transactionsCsv, receipts, loadReceipt }: PackFiles,
  writeChunk: (chunk: Uint8Array) => void,
  onProgress?: (finishedCount: number) => void,
): Promise<ReceiptFile[]> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });

  // Entries are not deflated, because JPEG and PDF files are already compressed.
  function addEntry(path: string, bytes: Uint8Array): void {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }

  addEntry('Summary.pdf', summaryPdf);
  addEntry('Transactions.csv', strToU8(transactionsCsv));
  const missingReceipts: ReceiptFile[] = [];
  for (const [index, receipt] of receipts.entries()) {
    const bytes = await loadReceipt(receipt.mediaId);
    if (bytes) addEntry(`Receipts/${receipt.name}`, bytes);
    else missingReceipts.push(receipt);
    onProgress?.(index + 1);
  }
  if (missingReceipts.length > 0)
    addEntry('Missing receipts.txt', strToU8(buildMissingReceiptsText(missingReceipts)));
  zip.end();
  return missingReceipts;
}
