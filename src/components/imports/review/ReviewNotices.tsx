import { useMemo } from 'react';
import { Notice } from '@/components/ui/Notice';
import { isUnreadable } from '@/domain/imports/labels';
import { formatCount, joinWithAnd } from '@/domain/text';
import type { ReviewState } from '@/hooks/imports/useImportReview';
import { useDisclosure } from '@/hooks/useDisclosure';
import { SkippedLinesSheet } from './SkippedLinesSheet';

const MAX_LISTED_NAME_COUNT = 4;

function joinNames(names: readonly string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  if (hiddenCount <= 0) return joinWithAnd(names);
  return joinWithAnd([...names.slice(0, MAX_LISTED_NAME_COUNT), `${hiddenCount} more`]);
}

interface ReviewNoticesProps {
  state: ReviewState;
  onOpenColumns: () => void;
}

export function ReviewNotices({ state, onOpenColumns }: ReviewNoticesProps) {
  const { preview, review } = state;
  const { rows, skipped, unreadColumnNames } = preview;
  const skippedSheet = useDisclosure();
  const unreadableCount = useMemo(() => skipped.filter(isUnreadable).length, [skipped]);
  const isAllIncome = useMemo(
    () => rows.length > 1 && rows.every(({ amount }) => Number(amount) > 0),
    [rows],
  );
  const newNames = [...review.newProperties, ...review.newOwners].map(({ name }) => name);

  return (
    <>
      {skipped.length > 0 && (
        <Notice
          tone={unreadableCount > 0 ? 'accent' : 'neutral'}
          message={
            unreadableCount > 0
              ? `${formatCount(unreadableCount, 'line')} couldn’t be read`
              : `${formatCount(skipped.length, 'line')} skipped`
          }
          action={{ label: 'See why', onPress: skippedSheet.open }}
        />
      )}
      {isAllIncome && (
        <Notice
          tone="accent"
          message="Every row is money in. If these are expenses, swap the signs."
          action={{ label: 'Signs', onPress: onOpenColumns }}
        />
      )}
      {unreadColumnNames.length > 0 && (
        <Notice tone="accent" message={`Columns not imported: ${joinNames(unreadColumnNames)}.`} />
      )}
      {newNames.length > 0 && <Notice message={`This also adds ${joinNames(newNames)}.`} />}
      {skippedSheet.isOpen && <SkippedLinesSheet lines={skipped} onClose={skippedSheet.close} />}
    </>
  );
}
