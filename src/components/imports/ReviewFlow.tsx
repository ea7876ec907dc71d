import { DiscardPrompt } from '@/components/forms/DiscardPrompt';
import type { ParsedFile, RequestPreview } from '@/hooks/imports/useImportPreview';
import { useImportReview } from '@/hooks/imports/useImportReview';
import { useSaveImport } from '@/hooks/imports/useSaveImport';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ColumnsStep } from './ColumnsStep';
import { InterruptedStep, ResultStep, SavingStep } from './ResultSteps';
import { ReviewStep } from './review/ReviewStep';

interface ReviewFlowProps {
  fileName: string;
  parsedFile: ParsedFile;
  requestPreview: RequestPreview;
}

/** The steps from a file that has been read to its stored records. */
export function ReviewFlow({ fileName, parsedFile, requestPreview }: ReviewFlowProps) {
  const state = useImportReview(parsedFile);
  const { queuedPct, savedImport, saveImport, queueRemainder } = useSaveImport(
    fileName,
    parsedFile,
  );
  const columnsStep = useDisclosure();

  if (queuedPct !== null) return <SavingStep pct={queuedPct} />;
  if (savedImport && savedImport.queuedCount < savedImport.writes.length)
    return (
      <InterruptedStep batch={savedImport.batch} onResume={() => queueRemainder(savedImport)} />
    );
  if (savedImport) return <ResultStep {...savedImport} />;

  if (columnsStep.isOpen) {
    return (
      <ColumnsStep
        preview={parsedFile.preview}
        requestPreview={requestPreview}
        hasRowEdits={state.hasEdits}
        onCancel={columnsStep.close}
      />
    );
  }

  return (
    <>
      <ReviewStep
        fileName={fileName}
        state={state}
        onOpenColumns={columnsStep.open}
        onImport={() => saveImport(state.review)}
      />
      <DiscardPrompt hasUnsavedEdits={state.hasEdits} />
    </>
  );
}
