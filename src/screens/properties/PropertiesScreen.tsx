import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { TabScreen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { EmptyPortfolio } from '@/components/properties/EmptyPortfolio';
import { PropertyComparison } from '@/components/properties/PropertyComparison';
import { PropertyList } from '@/components/properties/PropertyList';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { AddButton, IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { toOptions, toRecordOptions } from '@/domain/forms/fields';
import { usePropertyFilter } from '@/hooks/properties/usePropertyFilter';
import { useIsLoaded } from '@/hooks/records/useRecords';

const VIEW_OPTIONS = toOptions({ list: 'List', compare: 'Compare' });

export function PropertiesScreen() {
  const { navigate } = useNavigation();
  const isLoaded = useIsLoaded('properties');
  const { properties, hasProperties, owners, ownerId, selectOwner, query, setQuery, clearFilters } =
    usePropertyFilter();
  const [view, setView] = useState(VIEW_OPTIONS[0].value);
  const addButton = <AddButton label="Add property" onPress={() => navigate('PropertyForm')} />;

  if (!isLoaded || !hasProperties) {
    return (
      <TabScreen title="Properties" actions={addButton}>
        <ScreenScroll>
          {isLoaded ? <EmptyPortfolio /> : <FirstLoad heights={[170, 170, 170]} />}
        </ScreenScroll>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Properties"
      actions={
        <>
          {query === null && (
            <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
          )}
          {addButton}
        </>
      }
    >
      <View className="gap-3 px-4 pb-3">
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        {query !== null && (
          <SearchField
            label="Search properties"
            query={query}
            onSearch={setQuery}
            onClose={() => setQuery(null)}
          />
        )}
        {owners.length > 1 && (
          <ChipRow>
            <ChoiceChips
              options={[{ value: undefined, label: 'All' }, ...toRecordOptions(owners)]}
              value={ownerId}
              onChange={selectOwner}
            />
          </ChipRow>
        )}
      </View>
      {view === 'compare' && properties.length > 0 ? (
        <PropertyComparison properties={properties} />
      ) : (
        <PropertyList properties={properties} onClearFilters={clearFilters} />
      )}
    </TabScreen>
  );
}
