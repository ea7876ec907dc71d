import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { PALETTES, type ColorScheme } from '@/constants/theme';
import { MIN_DATE, toLocalDate, type IsoDate } from '@/domain/dates/calendar';

export interface DateRequest {
  value: IsoDate;
  maxDate?: IsoDate;
  onChange: (date: IsoDate) => void;
}

export type CalendarProps = DateRequest & { scheme: ColorScheme };

/** Android shows its own dialog. An inline calendar is shown in one of the app's sheets. */
export type DatePicker =
  | { presentation: 'dialog'; openDialog: (request: DateRequest) => void }
  | { presentation: 'inline'; Calendar: ComponentType<CalendarProps> };

function toPickerProps({ value, maxDate, onChange }: DateRequest) {
  return {
    // Local noon exists on every day, unlike midnight at a daylight-saving change.
    value: moment(value).hour(12).toDate(),
    minimumDate: moment(MIN_DATE).toDate(),
    maximumDate: maxDate ? moment(maxDate).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toLocalDate(date)),
  };
}

function InlineCalendar({ scheme, ...request }: CalendarProps) {
  return (
    <DateTimePicker
      {...toPickerProps(request)}
      mode="date"
      display="inline"
      themeVariant={scheme}
      accentColor={PALETTES[scheme].primary}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? {
        presentation: 'dialog',
        openDialog: (request) =>
          DateTimePickerAndroid.open({ ...toPickerProps(request), mode: 'date' }),
      }
    : { presentation: 'inline', Calendar: InlineCalendar };
