import { ListCard } from '@/components/ui/Card';
import { MenuSection } from '@/components/ui/Section';
import { toOptions } from '@/domain/forms/fields';
import { DATE_ORDER_LABELS, DECIMAL_MARK_LABELS } from '@/domain/imports/labels';
import type { ImportMapping } from '@/lib/api/types';
import { ChoiceRow } from './ChoiceRow';

const SIGN_OPTIONS = [
  { value: false, label: 'As in the file' },
  { value: true, label: 'Swapped' },
];

interface FormatChoicesProps {
  mapping: ImportMapping;
  onChange: (changes: Partial<ImportMapping>) => void;
}

/** Renders nothing until the server has read the file's amounts. */
export function FormatChoices({ mapping, onChange }: FormatChoicesProps) {
  if (mapping.decimalMark === null) return null;
  return (
    <MenuSection title="How the file is read">
      <ListCard>
        {mapping.isInverted !== null && (
          <ChoiceRow
            title="Money in and out"
            options={SIGN_OPTIONS}
            value={mapping.isInverted}
            onChange={(isInverted) => onChange({ isInverted })}
          />
        )}
        {mapping.dateOrder !== null && (
          <ChoiceRow
            title="Dates"
            options={toOptions(DATE_ORDER_LABELS)}
            value={mapping.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        )}
        <ChoiceRow
          title="Amounts"
          options={toOptions(DECIMAL_MARK_LABELS)}
          value={mapping.decimalMark}
          onChange={(decimalMark) => onChange({ decimalMark })}
        />
      </ListCard>
    </MenuSection>
  );
}
