import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import type * as z from 'zod';

export interface CalculatorForm<Values extends FieldValues, Inputs> {
  control: Control<Values, unknown, Inputs>;
  /** The fields as typed. */
  values: Values;
  isValid: boolean;
  /** The latest valid inputs, or undefined if there have been none. */
  inputs: Inputs | undefined;
  /** Replaces several fields at once, arrays included. */
  updateValues: (getChanges: (values: Values) => Partial<Values>) => void;
}

/** The state of a form that is never submitted and is parsed after every keystroke. */
export function useCalculatorForm<Values extends FieldValues, Inputs>(
  schema: z.ZodType<Inputs, Values>,
  defaultValues: DefaultValues<Values>,
): CalculatorForm<Values, Inputs> {
  const { control, getValues, reset, trigger } = useForm<Values, unknown, Inputs>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const values = useWatch({ control }) as Values;
  const parsedInputs = useMemo(() => schema.safeParse(values).data, [schema, values]);

  const [inputs, setInputs] = useState(parsedInputs);
  if (parsedInputs !== undefined && parsedInputs !== inputs) setInputs(parsedInputs);

  // Every field is validated, because an edit to one can put an error on another.
  useEffect(() => void trigger(), [trigger, values]);

  return {
    control,
    values,
    isValid: parsedInputs !== undefined,
    inputs,
    updateValues: (getChanges) => reset({ ...getValues(), ...getChanges(getValues()) }),
  };
}
