import { calendarLink, type CalendarStatus, type ProviderName } from '@doorplate/core';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { linkCalendar, unlinkCalendar } from '@/hooks/use-calendar';
import { useSavingForm } from '@/hooks/use-saving-form';
import { acknowledge } from '../acknowledgement';
import { ChoiceControl, TextControl } from '../forms/controls';
import { EditSheet } from '../forms/edit-sheet';
import { Removal } from '../forms/removal';
import { PROVIDERS } from './providers';

const OPTIONS = Object.entries(PROVIDERS).map(([value, { label }]) => ({ value, label }));
const BLANK = Object.fromEntries(
  Object.values(PROVIDERS).flatMap(({ fields }) => fields.map(({ name }) => [name, ''])),
);

// An empty box is a field left out.
const schema = z.preprocess(
  (values: Record<string, string>) =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => value.trim() !== '')),
  calendarLink,
);

export function LinkEditor({
  calendar,
  onClose,
}: {
  calendar: CalendarStatus;
  onClose: () => void;
}) {
  const [unlinking, setUnlinking] = useState(false);
  const [linked] = useState(calendar.provider);
  const onBack = () => setUnlinking(false);
  const editor = useSavingForm({
    schema,
    initial: { ...BLANK, ...calendar.link, provider: linked ?? 'microsoft' },
    save: async (link) => {
      await linkCalendar(link);
      acknowledge('Calendar linked');
      onClose();
    },
  });
  const provider: ProviderName = useWatch({ control: editor.form.control, name: 'provider' });
  const { about, fields } = PROVIDERS[provider];
  const unlink = {
    title: 'Unlink the calendar?',
    onBack,
    content: (
      <Removal
        message="Doorplate forgets its sign-in, and stops importing bookings and writing changes back. Nothing in the calendar is changed."
        confirmLabel="Unlink"
        remove={unlinkCalendar}
        onDone={onClose}
        onCancel={onBack}
      />
    ),
  };

  return (
    <EditSheet
      title={linked ? 'Calendar link' : 'Link a calendar'}
      form={editor}
      saveLabel={fields.length > 0 ? 'Test and save' : 'Save'}
      detour={unlinking ? unlink : undefined}
      onClose={onClose}
    >
      <ChoiceControl name="provider" label="Groupware" options={OPTIONS} hint={about} />
      {provider === linked && fields.length > 0 && (
        <Notice mood="quiet">
          A saved secret is never shown or reused. Enter it again to change the link.
        </Notice>
      )}
      {fields.map((field) => (
        <TextControl key={field.name} {...field} />
      ))}
      {linked && (
        <Button
          kind="caution"
          icon={Unlink}
          label="Unlink calendar"
          onPress={() => setUnlinking(true)}
        />
      )}
    </EditSheet>
  );
}
