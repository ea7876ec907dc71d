import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useWatch } from 'react-hook-form';
import { SegmentedField } from '@/components/forms/ChoiceFields';
import { FormSheet } from '@/components/forms/FormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { EXPORT_INSTRUCTIONS } from '@/domain/bookings/calendarLinkForm';
import { PLATFORM_LABELS } from '@/domain/bookings/labels';
import { toOptions, toRecordOptions } from '@/domain/forms/fields';
import { useCalendarLinkForm } from '@/hooks/bookings/useCalendarLinkForm';
import { useProperties } from '@/hooks/properties/useProperties';
import type { ScreenProps } from '@/navigation/routes';

export function CalendarLinkFormScreen({ route }: ScreenProps<'CalendarLinkForm'>) {
  const { form, confirmPlatform, updatePlatform, pasteLink, deleteLink } = useCalendarLinkForm(
    route.params?.draft,
  );
  const { control } = form;
  const properties = useProperties();
  const platform = useWatch({ control, name: 'platform' });

  return (
    <FormSheet
      title={deleteLink ? 'Calendar link' : 'New calendar link'}
      submitLabel="Save and sync"
      editor={form}
      onDelete={deleteLink}
    >
      <SegmentedField
        control={control}
        name="platform"
        label="Platform"
        options={toOptions(PLATFORM_LABELS)}
        hint={EXPORT_INSTRUCTIONS[platform]}
        onEdit={confirmPlatform}
      />
      <SelectField
        control={control}
        name="propertyId"
        label="Property"
        placeholder="Choose a property"
        options={toRecordOptions(properties)}
      />
      <TextField
        control={control}
        name="url"
        label="Export link"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onEdit={updatePlatform}
        isLast
      />
      <Button
        isCompact
        variant="secondary"
        icon={ClipboardPaste}
        label="Paste link"
        isDisabled={form.formState.disabled}
        onPress={pasteLink}
      />
    </FormSheet>
  );
}
