import { useWatch } from 'react-hook-form';
import { SegmentedField, SwitchField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { FREQUENCY_LABELS } from '@/domain/bills/labels';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { toOptions } from '@/domain/forms/fields';
import { NO_PROPERTY } from '@/domain/ledger/assignment';
import type { BillEditor } from '@/hooks/bills/useBillForm';
import { useToday } from '@/hooks/useToday';

export function ScheduleFields({ form: { control }, deleteBill }: BillEditor) {
  const today = useToday();
  const [frequency, propertyId] = useWatch({ control, name: ['frequency', 'propertyId'] });
  return (
    <Section title="Schedule">
      <Card>
        <SegmentedField
          control={control}
          name="frequency"
          label="Frequency"
          options={toOptions(FREQUENCY_LABELS)}
        />
        <DateField
          control={control}
          name="nextDue"
          label="Next due"
          maxDate={getMaxRecordDate(today)}
        />
        {frequency === 'monthly' && propertyId !== NO_PROPERTY && (
          <SwitchField
            control={control}
            name="includedInMonthlyCosts"
            label="Part of the monthly costs"
            hint="A payment reduces the property’s automatic running costs, so it counts once."
          />
        )}
        {deleteBill && (
          <SwitchField
            control={control}
            name="active"
            label="Active"
            hint="Turn off to pause this bill."
          />
        )}
      </Card>
    </Section>
  );
}
