import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { Button } from '@/components/ui/button';
import { Question } from '@/components/ui/question';
import { Sheet } from '@/components/ui/sheet';
import { signOut } from '@/hooks/use-account';
import { forgetSignIn } from '@/stores/sign-in';

export function SignOutButton() {
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: signOut });
  return (
    <>
      <Button
        kind="caution"
        icon={LogOut}
        label="Sign out"
        busy={isPending}
        onPress={() => mutate()}
      />
      {error && (
        <Sheet title="Sign out here only?" onClose={reset}>
          <Question
            message="The server could not end this sign-in. This device can still forget it."
            confirmLabel="Sign out here"
            onConfirm={forgetSignIn}
            onCancel={reset}
          />
        </Sheet>
      )}
    </>
  );
}
