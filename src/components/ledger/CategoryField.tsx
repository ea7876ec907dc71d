import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Chip, ChoiceChips } from '@/components/ui/Chip';
import { getCategoryLabel, getTaxTreatment, listCategoryOptions } from '@/domain/ledger/categories';
import { useCountry } from '@/hooks/account/useProfile';
import { useChoiceField, type FieldProps } from '@/hooks/forms/useChoiceField';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TransactionKind } from '@/lib/api/types';
import { CategorySheet, TAX_TREATMENT_HINTS } from './CategorySheet';

const CHIP_COUNT = 3;

export function CategoryField<Values extends FieldValues, Output>({
  kind,
  label,
  ...props
}: FieldProps<Values, Output> & { kind: TransactionKind }) {
  const { vocabulary } = useCountry();
  const { frameRef, errorMessage, value, onChange, isDisabled } = useChoiceField(props);
  const sheet = useDisclosure();

  const commonOptions = listCategoryOptions(kind, vocabulary).slice(0, CHIP_COUNT);
  const isUncommon = value !== '' && !commonOptions.some((option) => option.value === value);
  const options = isUncommon
    ? [{ value, label: getCategoryLabel(value, vocabulary) }, commonOptions[0]]
    : commonOptions;

  return (
    <FieldFrame
      ref={frameRef}
      errorMessage={errorMessage}
      hint={TAX_TREATMENT_HINTS[getTaxTreatment(value)]}
    >
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        <ChoiceChips<string>
          variant="inset"
          options={options}
          value={value}
          onChange={onChange}
          isDisabled={isDisabled}
        />
        <Chip
          role="button"
          variant="inset"
          label="More"
          accessibilityLabel="More categories"
          trailingIcon={ChevronDown}
          isDisabled={isDisabled}
          onPress={sheet.open}
        />
      </View>
      {sheet.isOpen && (
        <CategorySheet kind={kind} value={value} onChange={onChange} onClose={sheet.close} />
      )}
    </FieldFrame>
  );
}
