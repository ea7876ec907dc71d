import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCountry } from '@/hooks/account/useProfile';

export function LearnEmptyState({ isSearching }: { isSearching: boolean }) {
  const { name } = useCountry();
  if (isSearching)
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message="Try another word, such as yield, trust or deposit."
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
