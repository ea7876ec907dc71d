import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Chip, type ChoiceProps } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  title: string;
  detail?: string;
  isMuted?: boolean;
}

/** A row whose chip shows the chosen option and opens a sheet of the others. */
export function ChoiceRow<Value>({ title, detail, isMuted, ...choice }: ChoiceRowProps<Value>) {
  const sheet = useDisclosure();
  const label = choice.options.find(({ value }) => value === choice.value)?.label ?? 'Choose';
  const chip = (
    <Chip
      role="button"
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      variant={isMuted ? 'inset' : 'active'}
      trailingIcon={ChevronDown}
      onPress={sheet.open}
    />
  );
  return (
    <>
      <ListRow title={title} detail={detail} trailing={chip} />
      {sheet.isOpen && <OptionSheet title={title} onClose={sheet.close} {...choice} />}
    </>
  );
}
