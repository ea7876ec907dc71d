import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { OwnerFilter } from '@/components/owners/OwnerFilter';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { SearchField } from '@/components/ui/SearchField';
import { formatTaxYear } from '@/domain/dates/taxYear';
import { toRecordOptions, type Option } from '@/domain/forms/fields';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { useCountry } from '@/hooks/account/useProfile';
import type { LedgerSelection, LedgerState } from '@/hooks/ledger/useLedger';
import { useTaxYears } from '@/hooks/ledger/useTaxYears';
import { useProperties } from '@/hooks/properties/useProperties';

const KIND_OPTIONS: Option<LedgerSelection['kind']>[] = [
  { value: undefined, label: 'Income and expenses' },
  { value: 'income', label: 'Income' },
  { value: 'expense', label: 'Expenses' },
];

export function LedgerFilters({
  selection,
  taxYear,
  taxYearStart,
  updateSelection,
  query,
  setQuery,
}: LedgerState) {
  const { vocabulary } = useCountry();
  const taxYearOptions: Option<LedgerSelection['taxYear']>[] = [
    ...useTaxYears(taxYearStart).map((year) => ({
      value: year,
      label: formatTaxYear(year, taxYearStart),
    })),
    { value: 'all', label: 'All years' },
  ];
  const propertyOptions: Option<LedgerSelection['propertyId']>[] = [
    { value: undefined, label: 'All properties' },
    ...toRecordOptions(useProperties()),
    { value: null, label: 'No property' },
  ];

  return (
    <View className="gap-3 px-4 pb-3">
      {query !== null && (
        <SearchField
          label="Search transactions"
          query={query}
          onSearch={setQuery}
          onClose={() => setQuery(null)}
        />
      )}
      <ChipRow>
        {selection.category !== undefined && (
          <Chip
            role="button"
            variant="active"
            label={getCategoryLabel(selection.category, vocabulary)}
            accessibilityLabel="Show all categories"
            trailingIcon={X}
            onPress={() => updateSelection({ category: undefined })}
          />
        )}
        <FilterChip
          label="Tax year"
          options={taxYearOptions}
          value={taxYear}
          onChange={(year) => updateSelection({ taxYear: year })}
        />
        <OwnerFilter
          value={selection.ownerId}
          onChange={(ownerId) => updateSelection({ ownerId })}
        />
        <FilterChip
          label="Property"
          options={propertyOptions}
          value={selection.propertyId}
          onChange={(propertyId) => updateSelection({ propertyId })}
        />
        <FilterChip
          label="Type"
          options={KIND_OPTIONS}
          value={selection.kind}
          onChange={(kind) => updateSelection({ kind })}
        />
      </ChipRow>
    </View>
  );
}
