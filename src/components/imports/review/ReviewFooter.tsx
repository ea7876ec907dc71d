import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatItemCount } from '@/domain/imports/labels';
import { formatCount } from '@/domain/text';
import type { ReviewState } from '@/hooks/imports/useImportReview';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ImportKind } from '@/lib/api/types';

const REQUIREMENTS: Record<ImportKind, string> = {
  statement: 'A row needs a property and a category. Private spending can simply be left out.',
  ledger: 'A row needs a property or an owner, and a category.',
  payouts: 'A stay needs a property.',
  properties: 'A property needs an owner.',
};

export function ReviewFooter({ state, onImport }: { state: ReviewState; onImport: () => void }) {
  const { incompleteCount, setFilter, setQuery } = state;
  const { kind } = state.preview;
  const readyCount = state.readyItems.length;
  const sheet = useDisclosure();

  function showIncompleteItems(): void {
    setQuery(null);
    setFilter('incomplete');
  }

  const actions: ButtonProps[] = [{ label: 'Show what’s left', onPress: showIncompleteItems }];
  if (readyCount > 0) {
    const label = `Import only ${formatItemCount(readyCount, kind)}`;
    actions.push({ label, variant: 'secondary', onPress: onImport });
  }

  return (
    <ScreenFooter>
      <Button
        label={readyCount > 0 ? `Import ${formatItemCount(readyCount, kind)}` : 'Import'}
        isDisabled={readyCount + incompleteCount === 0}
        onPress={incompleteCount > 0 ? sheet.open : onImport}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={`${formatCount(incompleteCount, 'ticked row isn’t', 'ticked rows aren’t')} ready`}
          message={REQUIREMENTS[kind]}
          actions={actions}
          onClose={sheet.close}
        />
      )}
    </ScreenFooter>
  );
}
