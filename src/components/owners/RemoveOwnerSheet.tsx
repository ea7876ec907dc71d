import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { countTransactions } from '@/domain/ledger/ledger';
import { isHeld } from '@/domain/portfolio/figures';
import { hasEverOwned } from '@/domain/portfolio/ownership';
import { buildWrite } from '@/domain/records/writes';
import { formatCount } from '@/domain/text';
import type { Editor } from '@/hooks/forms/useEditorForm';
import { useAppSelector, useRecords } from '@/hooks/records/useRecords';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import type { Owner } from '@/lib/api/types';
import { selectTransactionsByMonth } from '@/store/ledgerSelectors';

interface RemoveOwnerSheetProps {
  owner: Owner;
  editor: Editor;
  onClose: () => void;
}

/** Blocks an owner with properties, archives one with history, and deletes any other. */
export function RemoveOwnerSheet({ owner, editor, onClose }: RemoveOwnerSheetProps) {
  const saveWrites = useSaveWrites();
  const deleteOwner = useDeleteRecord('owners');
  const properties = useRecords('properties');
  const bills = useRecords('recurringBills');
  const transactionsByMonth = useAppSelector(selectTransactionsByMonth);

  const heldCount = properties.filter(
    (property) => property.ownerId === owner.id && isHeld(property),
  ).length;
  if (heldCount > 0) {
    return (
      <ConfirmSheet
        title="This owner can’t be deleted yet"
        message={`${owner.name} owns ${formatCount(heldCount, 'property', 'properties')}. Give ${heldCount === 1 ? 'it' : 'each'} a new owner, mark it as sold or delete it first.`}
        actions={[]}
        cancelLabel="OK"
        onClose={onClose}
      />
    );
  }

  const hasHistory =
    properties.some((property) => hasEverOwned(property, owner.id)) ||
    bills.some(({ ownerId, propertyId }) => propertyId === null && ownerId === owner.id) ||
    countTransactions(transactionsByMonth, ({ ownerId }) => ownerId === owner.id) > 0;
  if (hasHistory) {
    const archiveOwner = (): Promise<boolean> =>
      saveWrites([buildWrite('save', 'owners', { ...owner, archived: true })], {
        message: `${owner.name} archived`,
        undoWrites: [buildWrite('save', 'owners', owner)],
      });
    return (
      <ConfirmSheet
        title={`Archive ${owner.name}?`}
        message="This owner has history in your books, so it’s archived instead of deleted. It stays in your reports and is no longer offered in forms."
        actions={[{ label: 'Archive owner', onPress: () => editor.closeAfter(archiveOwner) }]}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmSheet
      title={`Delete ${owner.name}?`}
      message="This owner has no properties or transactions."
      actions={[
        {
          label: 'Delete owner',
          variant: 'destructive',
          onPress: () => editor.closeAfter(() => deleteOwner(owner, `${owner.name} deleted`)),
        },
      ]}
      onClose={onClose}
    />
  );
}
