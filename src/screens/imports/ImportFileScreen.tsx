import { ColumnsStep } from '@/components/imports/ColumnsStep';
import { QuestionStep } from '@/components/imports/QuestionStep';
import { FailureStep, ReadingStep } from '@/components/imports/ReadingSteps';
import { ReviewFlow } from '@/components/imports/ReviewFlow';
import type { LocalFile } from '@/domain/media/files';
import { useImportPreview } from '@/hooks/imports/useImportPreview';
import { usePickImportFile } from '@/hooks/imports/usePickImportFile';
import type { ScreenProps } from '@/navigation/routes';

function ImportSteps({ file, onPickFile }: { file: LocalFile; onPickFile: () => void }) {
  const { state, requestPreview, retryPreview } = useImportPreview(file);

  if (state.status === 'loading') return <ReadingStep fileName={file.name} />;
  if (state.status === 'failed')
    return <FailureStep failure={state.failure} onRetry={retryPreview} onPickFile={onPickFile} />;

  const { preview } = state;
  const { question } = preview;
  if (!question)
    return <ReviewFlow fileName={file.name} parsedFile={state} requestPreview={requestPreview} />;
  if (question.cause === 'columns')
    return <ColumnsStep preview={preview} requestPreview={requestPreview} />;
  return (
    <QuestionStep
      {...question}
      cause={question.cause}
      onAnswer={(answer) => requestPreview({ ...preview.mapping, ...answer })}
    />
  );
}

export function ImportFileScreen({ route, navigation }: ScreenProps<'ImportFile'>) {
  const { file } = route.params;
  const pickFile = usePickImportFile((otherFile) => navigation.setParams({ file: otherFile }));
  return <ImportSteps key={file.uri} file={file} onPickFile={pickFile} />;
}
