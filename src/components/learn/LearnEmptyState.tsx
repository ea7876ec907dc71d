import BookOpen from 'lucide-react-native/icons/book-open';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatches } from '@/components/ui/NoMatches';
import { useCountry } from '@/hooks/account/useProfile';

export function LearnEmptyState({
  isSearching,
  onShowAll,
}: {
  isSearching: boolean;
  onShowAll: () => void;
}) {
  const { name } = useCountry();
  if (isSearching)
    return (
      <NoMatches
        title="No matches"
        message="Try another word, such as yield, trust or deposit."
        onShowAll={onShowAll}
      />
    );
  return (
    <EmptyState
      icon={BookOpen}
      title="Nothing here yet"
      message={`New reading for ${name} appears here when it’s published.`}
    />
  );
}
