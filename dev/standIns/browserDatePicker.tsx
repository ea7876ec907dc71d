import type { CalendarProps, DatePicker } from '@/lib/services/datePicker';

function DateInput({ value, maxDate, scheme, onChange }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={value}
      max={maxDate ?? '9999-12-31'}
      onChange={({ target }) => target.value && onChange(target.value)}
      className="h-12 rounded-xl border border-border bg-surface px-3 font-regular text-foreground"
      style={{ colorScheme: scheme }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Calendar: DateInput };
