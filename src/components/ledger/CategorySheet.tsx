import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { TaxTreatment } from '@/constants/categories';
import {
  getTaxTreatment,
  isBuiltInCategory,
  listCategoryOptions,
  parseCategory,
} from '@/domain/ledger/categories';
import { createSearchMatcher } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import { useAppSelector } from '@/hooks/records/useRecords';
import type { TransactionKind } from '@/lib/api/types';
import { selectCustomCategories } from '@/store/ledgerSelectors';
import { getCategoryIcon } from './categoryIcons';

export const TAX_TREATMENT_HINTS: Record<TaxTreatment, string | undefined> = {
  operating: undefined,
  capital: 'Capital: listed apart from the tax estimate',
  excluded: 'Left out of the tax estimate',
};

interface CategorySheetProps {
  kind: TransactionKind;
  value: string;
  onChange: (category: string) => void;
  onClose: () => void;
}

/** Offers the built-in categories, those that the member has typed before, and a new one. */
export function CategorySheet({ kind, value, onChange, onClose }: CategorySheetProps) {
  const { vocabulary } = useCountry();
  const customCategories = useAppSelector((state) => selectCustomCategories(state, kind));
  const [query, setQuery] = useState('');

  const matchesQuery = createSearchMatcher(query);
  const options = [
    ...listCategoryOptions(kind, vocabulary),
    ...customCategories.map((label) => ({ value: label, label })),
  ];
  const typedCategory = parseCategory(query, vocabulary);
  const isNewCategory = query !== '' && !options.some((option) => option.value === typedCategory);

  function selectCategory(category: string): void {
    onClose();
    onChange(category);
  }

  return (
    <Sheet title="Category" onClose={onClose}>
      <SearchField label="Search or type your own" query={query} onSearch={setQuery} />
      <View role="radiogroup">
        {options
          .filter(({ label }) => matchesQuery(label))
          .map((option) => (
            <OptionRow
              key={option.value}
              label={option.label}
              detail={TAX_TREATMENT_HINTS[getTaxTreatment(option.value)]}
              leading={<IconTile icon={getCategoryIcon(option.value)} tone="neutral" />}
              isSelected={option.value === value}
              onPress={() => selectCategory(option.value)}
            />
          ))}
        {isNewCategory && (
          <ListRow
            icon={Plus}
            title={`Use “${isBuiltInCategory(typedCategory) ? query : typedCategory}”`}
            onPress={() => selectCategory(typedCategory)}
          />
        )}
      </View>
    </Sheet>
  );
}
