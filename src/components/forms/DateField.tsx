import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { IsoDate } from '@/domain/dates/calendar';
import { formatDate } from '@/domain/dates/formatDate';
import { useChoiceField, type FieldProps } from '@/hooks/forms/useChoiceField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { FieldFrame, getInputBoxClass } from './FieldFrame';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  maxDate?: IsoDate;
  isOptional?: boolean;
}

/** The field's value is an IsoDate, or '' while it is empty. */
export function DateField<Values extends FieldValues, Output>({
  label,
  hint,
  maxDate,
  isOptional,
  ...props
}: DateFieldProps<Values, Output>) {
  const { datePicker } = useServices();
  const { scheme } = useTheme();
  const today = useToday();
  const { frameRef, errorMessage, value, onChange, isDisabled } = useChoiceField(props);
  const sheet = useDisclosure();

  const request = { value: value || today, maxDate, onChange };
  const dateText = value === today ? 'Today' : value && formatDate(value);
  const isClearable = isOptional && value !== '' && !isDisabled;

  function openPicker(): void {
    if (datePicker.presentation === 'dialog') datePicker.openDialog(request);
    else sheet.open();
  }

  function confirmDate(): void {
    onChange(request.value);
    sheet.close();
  }

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} errorMessage={errorMessage}>
      <View className="justify-center">
        <Pressable
          role="button"
          aria-label={`${label}: ${dateText || 'not set'}`}
          disabled={isDisabled}
          onPress={openPicker}
          className={`${getInputBoxClass(errorMessage)} active:opacity-70`}
        >
          <Text color={dateText ? 'foreground' : 'muted'} numberOfLines={1} className="flex-1">
            {dateText || 'Choose'}
          </Text>
          {!isClearable && <Icon icon={CalendarDays} color="muted" size={18} />}
        </Pressable>
        {isClearable && (
          <View className="absolute right-0">
            <IconButton
              icon={X}
              variant="plain"
              label={`Clear ${label.toLowerCase()}`}
              onPress={() => onChange('')}
            />
          </View>
        )}
      </View>
      {sheet.isOpen && datePicker.presentation === 'inline' && (
        <Sheet title={label} onClose={sheet.close}>
          <datePicker.Calendar {...request} scheme={scheme} />
          <Button label="Done" onPress={confirmDate} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
