import type { ReactNode } from 'react';
import * as z from 'zod';
import type { FieldSchema } from '@/domain/forms/fields';
import { useEditorForm, type Editor } from '@/hooks/forms/useEditorForm';
import { FormSheet } from './FormScreen';
import { SuggestionChips } from './SuggestionChips';
import { TextField } from './TextField';

interface TextFormSheetProps {
  title: string;
  submitLabel: string;
  label: string;
  schema: FieldSchema<string>;
  /** undefined for a new record. */
  initialText?: string;
  suggestions?: readonly string[];
  onSave: (text: string) => Promise<boolean>;
  onDelete?: (editor: Editor) => void;
  renderExtra?: (editor: Editor) => ReactNode;
}

/** A form with one text field, such as a name or a caption. */
export function TextFormSheet({
  title,
  submitLabel,
  label,
  schema,
  initialText,
  suggestions = [],
  onSave,
  onDelete,
  renderExtra,
}: TextFormSheetProps) {
  const form = useEditorForm({
    schema: z.object({ text: schema }),
    defaultValues: { text: initialText ?? '' },
    onSave: ({ text }) => onSave(text),
  });

  return (
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      editor={form}
      isNew={initialText === undefined}
      onDelete={onDelete && (() => onDelete(form))}
    >
      <TextField control={form.control} name="text" label={label} autoFocus isLast />
      <SuggestionChips form={form} name="text" suggestions={suggestions} />
      {renderExtra?.(form)}
    </FormSheet>
  );
}
