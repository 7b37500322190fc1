import { signInRequest } from '@doorplate/core';
import { Redirect } from 'expo-router';
import { BackToStart } from '@/components/shell/back-to-start';
import { EntryPage } from '@/components/ui/entry-page';
import { Notice } from '@/components/ui/notice';
import { signIn, useSetupStatus } from '@/hooks/use-account';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useSignIn } from '@/stores/sign-in';
import { TextControl } from '../forms/controls';
import { FormFrame, SubmitButton } from '../forms/form-frame';

export function SignInScreen() {
  const expired = useSignIn((state) => state.expired);
  const form = useSavingForm({
    schema: signInRequest,
    initial: { email: '', password: '' },
    save: signIn,
  });
  if (useSetupStatus().data?.needed) return <Redirect href="/admin/setup" />;
  return (
    <EntryPage
      title="Sign in"
      message="Manage rooms and tablets, and read the reports."
      footer={<BackToStart />}
    >
      {expired && <Notice mood="quiet">Your sign-in has ended. Sign in again.</Notice>}
      <FormFrame of={form}>
        <TextControl name="email" label="E-mail" kind="email" />
        <TextControl name="password" label="Password" kind="password" />
      </FormFrame>
      <SubmitButton of={form} label="Sign in" />
    </EntryPage>
  );
}
