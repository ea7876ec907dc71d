import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useHasWriteAccess } from '@/hooks/subscription/useWriteAccess';

/** What FormScreen and FormSheet need from a form. */
export interface Editor {
  hasUnsavedEdits: boolean;
  isReadOnly: boolean;
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
  /** Runs action, such as a delete, and closes the form without a prompt if it resolves to true. */
  closeAfter: (action: () => Promise<boolean>) => Promise<void>;
}

export type EditorForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> &
  Editor;

interface EditorFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** Resolves to true once the values are saved. */
  onSave: (output: Output) => Promise<boolean>;
  /** Called after a finished form has closed, for example to open the new record. */
  onClosed?: () => void;
  /** false for a form that a lapsed member may use, such as a profile setting. */
  needsWriteAccess?: boolean;
}

/** The state of a form that is its own route. */
export function useEditorForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
  onClosed,
  needsWriteAccess = true,
}: EditorFormOptions<Values, Output>): EditorForm<Values, Output> {
  const navigation = useNavigation();
  const isReadOnly = !useHasWriteAccess() && needsWriteAccess;
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    disabled: isReadOnly,
  });
  const [isFinished, setIsFinished] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isBusy = useRef(false);

  const closeForm = useEffectEvent(() => {
    navigation.goBack();
    onClosed?.();
  });

  useEffect(() => {
    if (isFinished) closeForm();
  }, [isFinished]);

  async function closeAfter(action: () => Promise<boolean>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    const isDone = await action();
    isBusy.current = isDone;
    setIsFinished(isDone);
  }

  return {
    ...form,
    hasUnsavedEdits: form.formState.isDirty && !isFinished,
    isReadOnly,
    isSubmitting: form.formState.isSubmitting,
    submitForm: () => form.handleSubmit((output) => closeAfter(() => onSave(output)))(),
    closeAfter,
  };
}
