import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { EntryPage } from '@/components/ui/entry-page';
import { TextField } from '@/components/ui/text-field';
import { findServer } from '@/services/find-server';
import { moveToServer, useInstallation } from '@/stores/installation';

/** The native app's first question. It does without the form library, which a door never loads. */
export function ServerScreen({ onDone }: { onDone: () => void }) {
  const current = useInstallation(({ address }) => address);
  const [typed, setTyped] = useState(current ?? '');
  const [checking, setChecking] = useState(false);
  const [error, setError] = useState<string>();

  async function connect() {
    setChecking(true);
    setError(undefined);
    try {
      await moveToServer(await findServer(typed));
      onDone();
    } catch (failure) {
      setError((failure as Error).message);
    }
    setChecking(false);
  }

  return (
    <EntryPage
      title="Connect to your server"
      message="Doorplate runs on your organisation’s own server, which prints its address when it starts."
      footer={current !== null && <Button kind="quiet" label="Cancel" onPress={onDone} />}
    >
      <TextField
        label="Server address"
        placeholder="192.168.1.20:8080"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={connect}
      />
      <Button label="Connect" busy={checking} onPress={connect} className="py-3.5" />
    </EntryPage>
  );
}
