import { Redirect } from 'expo-router';
import { BackToStart } from '@/components/shell/back-to-start';
import { EntryPage } from '@/components/ui/entry-page';
import { useSetupStatus } from '@/hooks/use-account';
import { SignInForm } from './sign-in-form';

export function SignInScreen() {
  if (useSetupStatus().data?.needed) return <Redirect href="/admin/setup" />;
  return (
    <EntryPage
      title="Sign in"
      message="Manage rooms and tablets, and read the reports."
      footer={<BackToStart />}
    >
      <SignInForm />
    </EntryPage>
  );
}
