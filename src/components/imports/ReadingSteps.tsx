import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ImportFailure } from '@/hooks/imports/describeImportError';

export function ReadingStep({ fileName }: { fileName: string }) {
  return (
    <Screen title="Import" isModal>
      <ScreenScroll>
        <ListCard>
          <ListRow icon={FileSpreadsheet} title={fileName} detail="Reading the file…" />
        </ListCard>
        <Skeleton heights={[72, 72, 72, 72]} />
      </ScreenScroll>
    </Screen>
  );
}

interface FailureStepProps {
  failure: ImportFailure;
  onRetry: () => void;
  onPickFile: () => void;
}

export function FailureStep({ failure, onRetry, onPickFile }: FailureStepProps) {
  return (
    <Screen title="Import" isModal>
      <ScreenScroll>
        <EmptyState
          icon={CircleAlert}
          tone="negative"
          title="Couldn’t read this file"
          message={failure.message}
        >
          {failure.canRetry && <Button label="Retry" onPress={onRetry} />}
          <Button
            variant={failure.canRetry ? 'secondary' : 'primary'}
            label="Choose another file"
            onPress={onPickFile}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
