import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Called after the member has changed the value. */
  onEdit?: () => void;
}

export interface FormScrollRefs {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  contentRef: RefObject<View | null>;
}

export const FormScrollContext = createContext<FormScrollRefs | null>(null);

/** Binds a field that has no text input. Where a text input would take focus, it scrolls into view. */
export function useChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
}: Omit<FieldProps<Values, Output>, 'label'>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerField, value, onChange, disabled } = field;
  const formScroll = useContext(FormScrollContext);
  const frameRef = useRef<View>(null);

  useEffect(() => {
    registerField({
      focus: () => {
        if (!formScroll?.contentRef.current) return;
        frameRef.current?.measureLayout(formScroll.contentRef.current, (_left, top) =>
          formScroll.scrollRef.current?.scrollTo({ y: top }),
        );
      },
    });
  }, [formScroll, registerField]);

  function handleChange(nextValue: unknown): void {
    if (nextValue === value) return;
    onChange(nextValue);
    onEdit?.();
  }

  return {
    value,
    onChange: handleChange,
    isDisabled: Boolean(disabled),
    errorMessage: fieldState.error?.message,
    frameRef,
  };
}
