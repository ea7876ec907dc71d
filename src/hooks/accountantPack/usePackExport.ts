import { useEffect, useRef, useState } from 'react';
import { writePackArchive, type PackFiles } from '@/domain/accountantPack/archive';
import type { AccountantPack } from '@/domain/accountantPack/pack';
import { listReceiptFiles, type ReceiptFile } from '@/domain/accountantPack/receiptFiles';
import { buildFileName } from '@/domain/reports/fileName';
import { buildLedgerCsv } from '@/domain/reports/ledgerCsv';
import { buildTaxReport } from '@/domain/reports/taxReport';
import { useAccount } from '@/hooks/account/useAccount';
import { useExport } from '@/hooks/reports/useExport';
import { useReportContext } from '@/hooks/reports/useReportContext';
import { useServices } from '@/hooks/useServices';
import { createReceiptLoader } from '@/sync/receiptLoader';

/** A finished archive that is shared only if the member accepts what it lacks. */
export interface IncompleteArchive {
  missingReceipts: ReceiptFile[];
  shareArchive: () => Promise<void>;
}

/** title becomes the file's name. Leaving the screen cancels the export. */
export function usePackExport(pack: AccountantPack, title: string) {
  const { fileStore, printing, sharing } = useServices();
  const { media } = useAccount();
  const context = useReportContext();
  const { isExporting, runExport } = useExport();
  const [finishedCount, setFinishedCount] = useState(0);
  const [incompleteArchive, setIncompleteArchive] = useState<IncompleteArchive | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function prepareFiles(signal: AbortSignal): Promise<PackFiles> {
    const pdfUri = await printing.createPdf(buildTaxReport(pack.summaries, context));
    const summaryPdf = await fileStore.readBytes(pdfUri);
    await fileStore.removeTemporaryFile(pdfUri);
    return {
      summaryPdf,
      transactionsCsv: buildLedgerCsv(pack.transactions, context),
      receipts: listReceiptFiles(pack.transactions, context),
      loadReceipt: createReceiptLoader(media, signal),
    };
  }

  async function createArchive(signal: AbortSignal): Promise<void> {
    const files = await prepareFiles(signal);
    const { result: missingReceipts, shareFile } = await sharing.streamToFile(
      (writeChunk) => writePackArchive(files, writeChunk, setFinishedCount),
      { name: buildFileName(title, 'zip'), mimeType: 'application/zip' },
    );
    if (signal.aborted) return;
    if (missingReceipts.length === 0) await shareFile();
    else setIncompleteArchive({ missingReceipts, shareArchive: () => runExport(shareFile) });
  }

  const exportPack = (): Promise<void> =>
    runExport(async () => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      try {
        await createArchive(signal);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        setFinishedCount(0);
      }
    });

  return {
    isExporting,
    finishedCount,
    incompleteArchive,
    exportPack,
    cancelExport: () => abortController.current?.abort(),
    dismissArchive: () => setIncompleteArchive(null),
  };
}
