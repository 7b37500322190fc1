import { setupRequest } from '@doorplate/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { BackToStart } from '@/components/shell/back-to-start';
import { EntryPage } from '@/components/ui/entry-page';
import { Sheet } from '@/components/ui/sheet';
import { setUp, useSetupStatus } from '@/hooks/use-account';
import { useSavingForm } from '@/hooks/use-saving-form';
import { ServerRefusal } from '@/services/http';
import { TextControl } from '../forms/controls';
import { FormFrame, SubmitButton } from '../forms/form-frame';
import { deviceTimeZone, TimeZoneControl, TimeZoneList } from '../forms/time-zone';
import { PASSWORD_HINT, PIN_HINT } from '../wording';

export function SetupScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [asksForToken, setAsksForToken] = useState(token === '');
  const [pickingZone, setPickingZone] = useState(false);
  const setup = useSavingForm({
    schema: setupRequest,
    initial: {
      setupToken: token,
      organisationName: '',
      timezone: deviceTimeZone(),
      displayName: '',
      email: '',
      password: '',
      kioskPin: '',
    },
    save: (request) =>
      setUp(request).catch((error: unknown) => {
        if (error instanceof ServerRefusal && (error.field ?? 'setupToken') === 'setupToken')
          setAsksForToken(true);
        throw error;
      }),
  });
  const pickZone = (zone: string) => {
    setup.form.setValue('timezone', zone, { shouldValidate: true });
    setPickingZone(false);
  };

  if (useSetupStatus().data?.needed === false) return <Redirect href="/admin/sign-in" />;
  return (
    <EntryPage
      title="Set up Doorplate"
      message="Name your organisation and create its first administrator."
      footer={<BackToStart />}
    >
      <FormFrame of={setup}>
        {asksForToken && (
          <TextControl
            name="setupToken"
            label="Set-up token"
            kind="exact"
            hint="It ends the link that the server printed when it started."
          />
        )}
        <TextControl name="organisationName" label="Organisation name" />
        <TimeZoneControl onPress={() => setPickingZone(true)} />
        <TextControl name="displayName" label="Your name" autoComplete="name" />
        <TextControl name="email" label="E-mail" kind="email" />
        <TextControl name="password" label="Password" kind="newPassword" hint={PASSWORD_HINT} />
        <TextControl name="kioskPin" label="Kiosk PIN" kind="pin" hint={PIN_HINT} />
      </FormFrame>
      <SubmitButton of={setup} label="Finish set-up" />
      {pickingZone && (
        <Sheet title="Timezone" onClose={() => setPickingZone(false)}>
          <TimeZoneList chosen={setup.form.getValues('timezone')} onPick={pickZone} />
        </Sheet>
      )}
    </EntryPage>
  );
}
