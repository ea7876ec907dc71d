import { buildFileName } from '@/domain/reports/fileName';
import type { Report } from '@/domain/reports/paper';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

const FAILURE_MESSAGE = 'Couldn’t create the file. Free up some space and try again.';

/** Lets the progress indicator render before a large export occupies the JavaScript thread. */
function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Builds a file on the phone and opens the share sheet. title becomes the file's name. */
export function useExport() {
  const { printing, sharing } = useServices();
  const { isRunning, runAction } = useAsyncAction(() => FAILURE_MESSAGE);

  const runExport = (exportFile: () => Promise<void>): Promise<void> =>
    runAction(async () => {
      await waitForRender();
      await exportFile();
    });

  const exportPdf = (title: string, createReport: () => Report | Promise<Report>): Promise<void> =>
    runExport(async () => {
      const uri = await printing.createPdf(await createReport());
      await sharing.shareFile(uri, {
        name: buildFileName(title, 'pdf'),
        mimeType: 'application/pdf',
      });
    });

  const exportCsv = (title: string, createCsv: () => string): Promise<void> =>
    runExport(() =>
      sharing.shareContent(createCsv(), {
        name: buildFileName(title, 'csv'),
        mimeType: 'text/csv',
      }),
    );

  return { isExporting: isRunning, exportPdf, exportCsv, runExport };
}
