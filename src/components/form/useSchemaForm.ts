import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { Failure } from '../../lib/errors';

interface Options<Values extends FieldValues, Parsed> {
  schema: z.ZodType<Parsed, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (parsed: Parsed) => unknown;
  /** Runs once `onSubmit` has succeeded and the form counts as saved: the place to leave it. */
  onDone?: () => void;
}

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** Why the last try failed, unless that shows beside a field. */
  failure: unknown;
  hasUnsavedChanges: boolean;
}

export type SchemaForm<Values extends FieldValues> = Submission &
  Pick<
    UseFormReturn<Values, unknown, unknown>,
    'control' | 'getValues' | 'setValue' | 'setFocus' | 'reset'
  >;

export interface FieldProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A form checked by the schema that the server uses too. Whatever fails, the typed values stay. */
export function useSchemaForm<Values extends FieldValues, Parsed>({
  schema,
  defaultValues,
  onSubmit,
  onDone,
}: Options<Values, Parsed>): SchemaForm<Values> {
  const { control, getValues, setValue, setFocus, reset, setError, handleSubmit, formState } =
    useForm<Values, unknown, unknown>({
      resolver: zodResolver(schema),
      defaultValues,
    });
  const { isDirty, isSubmitting } = formState;
  const [failure, setFailure] = useState<unknown>(null);
  const [isDone, setIsDone] = useState(false);

  const finish = useEffectEvent(() => onDone?.());
  useEffect(() => {
    if (isDone) finish();
  }, [isDone]);

  function isField(name: string | undefined): name is FieldPath<Values> {
    return name !== undefined && name in getValues();
  }

  const submit = handleSubmit(async () => {
    setFailure(null);
    setIsDone(false);
    try {
      await onSubmit(schema.parse(getValues()));
      setIsDone(true);
    } catch (error) {
      if (error instanceof Failure && isField(error.field)) {
        setError(error.field, { message: error.message }, { shouldFocus: true });
      } else {
        setFailure(error);
      }
    }
  });

  return {
    control,
    getValues,
    setValue,
    setFocus,
    reset,
    isSubmitting,
    failure,
    submit: () => void submit(),
    hasUnsavedChanges: isDirty && !isDone,
  };
}
