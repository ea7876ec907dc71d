import BedDouble from 'lucide-react-native/icons/bed-double';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChipField, SegmentedField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { FieldRow } from '@/components/forms/FieldFrame';
import { LargeAmountField } from '@/components/forms/LargeAmountField';
import { AmountField } from '@/components/forms/NumberFields';
import { SelectField } from '@/components/forms/SelectField';
import { ListRow } from '@/components/ui/ListRow';
import { formatStayDates, PLATFORM_LABELS, STATUS_LABELS } from '@/domain/bookings/labels';
import { addDays, countDays } from '@/domain/dates/calendar';
import { toOptions, toRecordOptions } from '@/domain/forms/fields';
import { formatCount, joinDetails } from '@/domain/text';
import type { BookingEditor } from '@/hooks/bookings/useBookingForm';
import { useProperties } from '@/hooks/properties/useProperties';
import { useActiveCurrency } from '@/hooks/records/useActiveCurrency';
import { useToday } from '@/hooks/useToday';
import { BookingNotices } from './BookingNotices';

const STATUS_OPTIONS = toOptions(STATUS_LABELS).filter(({ value }) => value !== 'pending_review');
const NEW_STATUS_OPTIONS = STATUS_OPTIONS.filter(({ value }) => value !== 'dismissed');

export function BookingFields({
  form: { control, getValues, setValue },
  draft,
  deleteBooking,
}: BookingEditor) {
  const today = useToday();
  const properties = useProperties();
  const activeCurrency = useActiveCurrency();
  const [propertyId, start, end] = useWatch({ control, name: ['propertyId', 'start', 'end'] });
  const property = properties.find(({ id }) => id === propertyId);
  const currency = property?.currency ?? activeCurrency;
  const isImported = draft.calendarLinkId !== null;
  const nightsText = end > start ? formatCount(countDays(start, end), 'night') : undefined;

  function keepEndAfterStart(): void {
    if (getValues('end') <= getValues('start')) setValue('end', addDays(getValues('start'), 1));
  }

  return (
    <>
      {isImported && (
        <View className="-my-3">
          <ListRow
            icon={BedDouble}
            title={formatStayDates(draft, today)}
            detail={joinDetails(PLATFORM_LABELS[draft.platform], nightsText, property?.name)}
          />
        </View>
      )}
      {!isImported && (
        <SegmentedField
          control={control}
          name="platform"
          label="Platform"
          options={toOptions(PLATFORM_LABELS)}
        />
      )}
      <LargeAmountField
        control={control}
        name="amount"
        label="Amount"
        currency={currency}
        autoFocus={draft.amount === null && draft.status === 'confirmed'}
      />
      <ChipField
        control={control}
        name="status"
        label="Status"
        options={isImported || deleteBooking ? STATUS_OPTIONS : NEW_STATUS_OPTIONS}
      />
      {!isImported && (
        <>
          <SelectField
            control={control}
            name="propertyId"
            label="Property"
            placeholder="Choose a property"
            options={toRecordOptions(properties)}
          />
          <FieldRow>
            <DateField control={control} name="start" label="Check-in" onEdit={keepEndAfterStart} />
            <DateField control={control} name="end" label="Check-out" hint={nightsText} />
          </FieldRow>
        </>
      )}
      <AmountField
        control={control}
        name="platformFee"
        label="Platform fee"
        currency={currency}
        placeholder="0"
        hint="The amount above is before this fee, which is posted as an expense."
        isLast
      />
      <BookingNotices booking={{ ...draft, propertyId, start, end }} />
    </>
  );
}
