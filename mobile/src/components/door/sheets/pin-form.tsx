import { useEffect, useState } from 'react';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { useDoor, useDoorState } from '@/hooks/door/use-door';
import { TOUCH_TARGET } from '@/hooks/door/use-door-layout';
import { DoorButton } from '../door-button';
import { countdown } from '../wording';

interface Props {
  pin: string;
  onChange: (pin: string) => void;
  onUnlocked: () => void;
}

export function PinForm({ pin, onChange, onUnlocked }: Props) {
  const { pinLock } = useDoor();
  const [wrongTries, setWrongTries] = useState(0);
  const [lockedUntil, setLockedUntil] = useState(0);
  const [busy, setBusy] = useState(false);
  const wait = useDoorState(({ now }) => (now < lockedUntil ? countdown(lockedUntil, now) : null));

  useEffect(() => {
    void pinLock.lockedUntil().then(setLockedUntil);
  }, [pinLock, wrongTries]);

  async function submit() {
    if (busy || wait || pin === '') return;
    setBusy(true);
    const right = await pinLock.unlock(pin);
    onChange('');
    if (right) return onUnlocked();
    setWrongTries((count) => count + 1);
    setBusy(false);
  }

  const error = wait
    ? 'Too many wrong tries'
    : wrongTries > 0 && pin === ''
      ? 'Wrong PIN'
      : undefined;
  return (
    <>
      <Field label="Administrator PIN" error={error}>
        <Input
          label="Administrator PIN"
          value={pin}
          onChangeText={onChange}
          onSubmitEditing={submit}
          submitBehavior="submit"
          invalid={error !== undefined}
          autoFocus
          secureTextEntry
          inputMode="numeric"
          // A browser must not offer to remember it, on a tablet that anyone can use.
          autoComplete="one-time-code"
          style={{ minHeight: TOUCH_TARGET, fontSize: 28, textAlign: 'center' }}
        />
      </Field>
      <DoorButton
        label={wait ? `Try again in ${wait}` : 'Unlock'}
        fill="white"
        ink="night"
        disabled={wait !== null || pin === ''}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}
