import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { describeUndo } from '@/domain/imports/labels';
import { buildUndoWrites } from '@/domain/imports/undoWrites';
import { useAccount } from '@/hooks/account/useAccount';
import { useQueueInChunks } from '@/hooks/imports/useQueueInChunks';
import { useWriteDisclosure } from '@/hooks/subscription/useWriteDisclosure';
import { useShowToast } from '@/hooks/useToast';
import type { Draft } from '@/lib/api/types';
import { selectUndoContext } from '@/store/importSelectors';

interface UndoImportButtonProps extends Omit<ButtonProps, 'onPress'> {
  batch: Draft<'importBatches'>;
  onUndone?: () => void;
}

export function UndoImportButton({ batch, onUndone, ...buttonProps }: UndoImportButtonProps) {
  const { store } = useAccount();
  const { queuedPct, queueInChunks } = useQueueInChunks();
  const showToast = useShowToast();
  const sheet = useWriteDisclosure();

  async function undoImport(): Promise<void> {
    const writes = buildUndoWrites(batch, selectUndoContext(store.getState()));
    if ((await queueInChunks(writes)) < writes.length) return;
    showToast({ message: 'Import undone' });
    onUndone?.();
  }

  return (
    <>
      <Button {...buttonProps} isLoading={queuedPct !== null} onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmSheet
          title="Undo this import?"
          message={describeUndo(batch)}
          actions={[{ label: 'Undo import', variant: 'destructive', onPress: undoImport }]}
          cancelLabel="Keep it"
          onClose={sheet.close}
        />
      )}
    </>
  );
}
