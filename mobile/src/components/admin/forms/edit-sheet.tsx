import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Question } from '@/components/ui/question';
import { Sheet } from '@/components/ui/sheet';
import type { SavingForm } from '@/hooks/use-saving-form';
import { useUnsavedGuard } from '@/hooks/use-unsaved-guard';
import { useSignIn } from '@/stores/sign-in';
import { SignInForm } from '../account/sign-in-form';
import { FormFrame, SubmitButton } from './form-frame';

/** A step that takes the form's place in the sheet, while the form keeps what was typed. */
interface Detour {
  title: string;
  content: ReactNode;
  onBack: () => void;
}

interface Props<Values extends FieldValues, Saved> {
  title: string;
  form: SavingForm<Values, Saved>;
  saveLabel?: string;
  detour?: Detour;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, which asks before it drops what was typed. */
export function EditSheet<Values extends FieldValues, Saved>({
  title,
  form,
  saveLabel = 'Save',
  detour,
  onClose,
  children,
}: Props<Values, Saved>) {
  const [leaving, setLeaving] = useState(false);
  useUnsavedGuard(form.dirty);
  const expired = useSignIn((state) => state.expired);
  const leave = () => setLeaving(true);
  const stay = () => setLeaving(false);
  const discard: Detour = {
    title: 'Discard changes?',
    onBack: stay,
    content: (
      <Question
        message="What you entered has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onCancel={stay}
        onConfirm={onClose}
      />
    ),
  };
  const signInAgain: Detour = { title: 'Sign in again', onBack: leave, content: <SignInForm /> };
  const step = leaving ? discard : expired ? signInAgain : detour;
  return (
    <Sheet
      title={step?.title ?? title}
      onClose={onClose}
      onCloseAttempt={step?.onBack ?? (form.dirty ? leave : undefined)}
      footer={!step && <SubmitButton of={form} label={saveLabel} />}
    >
      {step?.content ?? <FormFrame of={form}>{children}</FormFrame>}
    </Sheet>
  );
}
