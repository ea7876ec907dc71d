import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { NoMatches } from '@/components/ui/NoMatches';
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
        <NoMatches
          title="No matching properties"
          message="Try another name or owner."
          onShowAll={onClearFilters}
        />
      }
    />
  );
}
