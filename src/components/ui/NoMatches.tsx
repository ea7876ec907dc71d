import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoMatchesProps {
  title: string;
  message: string;
  onShowAll: () => void;
}

/** The state of a list whose search or filters exclude every row. */
export function NoMatches({ onShowAll, ...props }: NoMatchesProps) {
  return (
    <EmptyState icon={SearchX} tone="neutral" {...props}>
      <Button variant="secondary" label="Show all" onPress={onShowAll} />
    </EmptyState>
  );
}
