import { ListRow } from '@/components/ui/ListRow';
import { toLocalDate } from '@/domain/dates/calendar';
import { formatDate } from '@/domain/dates/formatDate';
import { describeBatch } from '@/domain/imports/labels';
import { joinDetails } from '@/domain/text';
import type { ImportBatch } from '@/lib/api/types';
import { IMPORT_ICONS } from './importIcons';
import { UndoImportButton } from './UndoImportButton';

export function ImportBatchRow({ batch }: { batch: ImportBatch }) {
  return (
    <ListRow
      icon={IMPORT_ICONS[batch.kind]}
      tone="neutral"
      title={batch.fileName}
      detail={joinDetails(formatDate(toLocalDate(batch.createdAt)), describeBatch(batch))}
      trailing={
        <UndoImportButton
          key={batch.id}
          batch={batch}
          label="Undo"
          accessibilityLabel={`Undo ${batch.fileName}`}
          variant="secondary"
          isCompact
        />
      }
    />
  );
}
