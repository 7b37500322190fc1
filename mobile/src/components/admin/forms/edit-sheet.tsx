import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { Question } from '@/components/ui/question';
import { Sheet } from '@/components/ui/sheet';
import type { SavingForm } from '@/hooks/use-saving-form';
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

/** Has the browser ask before a reload or a closed tab. */
function useUnloadQuestion(dirty: boolean) {
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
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
  useUnloadQuestion(form.dirty);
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
  const step = leaving ? discard : detour;
  return (
    <Sheet
      title={step?.title ?? title}
      onClose={onClose}
      onCloseAttempt={step?.onBack ?? (form.dirty ? () => setLeaving(true) : undefined)}
      footer={!step && <SubmitButton of={form} label={saveLabel} />}
    >
      {step?.content ?? <FormFrame of={form}>{children}</FormFrame>}
    </Sheet>
  );
}
