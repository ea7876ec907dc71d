import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { ReviewState } from '@/hooks/imports/useImportReview';

interface ReviewEmptyStateProps {
  state: ReviewState;
  onOpenColumns: () => void;
}

export function ReviewEmptyState({ state, onOpenColumns }: ReviewEmptyStateProps) {
  if (state.review.items.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No rows to import"
        message="Every line was skipped. Check how the file is read."
      >
        <Button variant="secondary" label="Check columns and signs" onPress={onOpenColumns} />
      </EmptyState>
    );
  }
  if (state.query) return <Notice icon={SearchX} message="No rows match. Try fewer words." />;
  if (state.filter === 'excluded') return <Notice message="Untick a row to leave it out." />;
  return <Notice tone="positive" icon={Check} message="Every ticked row is ready to import." />;
}
