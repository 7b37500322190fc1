import { signInRequest } from '@doorplate/core';
import { Notice } from '@/components/ui/notice';
import { signIn } from '@/hooks/use-account';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useSignIn } from '@/stores/sign-in';
import { TextControl } from '../forms/controls';
import { FormFrame, SubmitButton } from '../forms/form-frame';

export function SignInForm() {
  const { expired, unsaved } = useSignIn();
  const form = useSavingForm({
    schema: signInRequest,
    initial: { email: '', password: '' },
    save: signIn,
  });
  const next = unsaved ? 'What you entered is kept, to save afterwards.' : 'Sign in again.';
  return (
    <>
      {expired && <Notice mood="quiet">{`Your sign-in has ended. ${next}`}</Notice>}
      <FormFrame of={form}>
        <TextControl name="email" label="E-mail" kind="email" />
        <TextControl name="password" label="Password" kind="password" />
      </FormFrame>
      <SubmitButton of={form} label="Sign in" />
    </>
  );
}
