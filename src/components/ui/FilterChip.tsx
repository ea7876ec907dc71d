import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDisclosure } from '@/hooks/useDisclosure';
import { Chip, type ChoiceProps } from './Chip';
import { OptionSheet } from './OptionSheet';

interface FilterChipProps<Value> extends ChoiceProps<Value> {
  label: string;
  /** The chip's text while value is undefined. Defaults to label. */
  emptyLabel?: string;
}

/** A chip that opens a sheet of options. The value undefined means that the filter is off. */
export function FilterChip<Value>({
  label,
  emptyLabel = label,
  ...choice
}: FilterChipProps<Value>) {
  const sheet = useDisclosure();
  const selectedLabel =
    choice.options.find((option) => option.value === choice.value)?.label ?? emptyLabel;
  const isActive = choice.value !== undefined;

  return (
    <>
      <Chip
        role="button"
        label={isActive ? selectedLabel : emptyLabel}
        accessibilityLabel={`${label}: ${selectedLabel}`}
        variant={isActive ? 'active' : 'surface'}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet title={label} onClose={sheet.close} {...choice} />}
    </>
  );
}
