import SearchX from 'lucide-react-native/icons/search-x';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Property } from '@/lib/api/types';
import { PropertyCard } from './PropertyCard';

export function PropertyList({
  properties,
  onClearSearch,
}: {
  properties: Property[];
  onClearSearch: () => void;
}) {
  return (
    <ScreenList
      data={properties}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PropertyCard property={item} />}
      ItemSeparatorComponent={CardGap}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No matching properties"
          message="Try another name or owner."
        >
          <Button variant="secondary" label="Show all" onPress={onClearSearch} />
        </EmptyState>
      }
    />
  );
}
