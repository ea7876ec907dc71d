import SearchX from 'lucide-react-native/icons/search-x';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Property } from '@/lib/api/types';
import { PropertyCard } from './PropertyCard';

export function PropertyList({
  properties,
  onClearFilters,
}: {
  properties: Property[];
  onClearFilters: () => void;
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
          <Button variant="secondary" label="Show all" onPress={onClearFilters} />
        </EmptyState>
      }
    />
  );
}
