import { createContext, useContext, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { SavingForm } from '@/hooks/use-saving-form';

const Submit = createContext(() => {});
export const useSubmit = () => useContext(Submit);

/** Joins the controls inside it to a form. */
export function FormFrame<Values extends FieldValues, Saved>({
  of,
  children,
}: {
  of: SavingForm<Values, Saved>;
  children: ReactNode;
}) {
  return (
    <FormProvider {...of.form}>
      <Submit value={of.submit}>{children}</Submit>
    </FormProvider>
  );
}

interface SubmitProps {
  of: { failure?: string; saving: boolean; submit: () => void };
  label: string;
}

export function SubmitButton({ of, label }: SubmitProps) {
  return (
    <>
      <Notice>{of.failure}</Notice>
      <Button label={label} busy={of.saving} onPress={of.submit} className="py-3.5" />
    </>
  );
}
