import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { isSignedOut } from '@/services/admin-http';
import { ServerRefusal } from '@/services/http';

interface Options<Values extends FieldValues, Saved> {
  schema: z.ZodType<Saved>;
  initial: Values;
  save: (saved: Saved) => Promise<unknown>;
}

/** A form that checks itself with a schema, and keeps what was typed when the save fails. */
export function useSavingForm<Values extends FieldValues, Saved>({
  schema,
  initial,
  save,
}: Options<Values, Saved>) {
  const form = useForm<Values, unknown, Saved>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<Saved, Values>),
  });
  const { isDirty, isSubmitting, errors } = form.formState;

  const checkAndSave = form.handleSubmit(async (saved) => {
    try {
      await save(saved);
    } catch (error) {
      // The sign-in form says so, in this one's place.
      if (isSignedOut(error)) return;
      const { message } = error as Error;
      const field = error instanceof ServerRefusal ? (error.field as Path<Values>) : undefined;
      const isOurs = field !== undefined && form.getValues(field) !== undefined;
      form.setError(isOurs ? field : 'root', { message }, { shouldFocus: true });
    }
  });

  return {
    form,
    dirty: isDirty,
    saving: isSubmitting,
    /** A failure that belongs to no field. */
    failure: errors.root?.message,
    submit: () => void (isSubmitting || checkAndSave()),
  };
}

export type SavingForm<Values extends FieldValues, Saved> = ReturnType<
  typeof useSavingForm<Values, Saved>
>;
