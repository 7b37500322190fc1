import { newAdministrator, passwordChange } from '@doorplate/core';
import { addAdministrator, changePassword } from '@/hooks/use-account';
import { useSavingForm } from '@/hooks/use-saving-form';
import { acknowledge } from '../acknowledgement';
import { TextControl } from '../forms/controls';
import { EditSheet } from '../forms/edit-sheet';
import type { EditorProps } from '../settings/editors';
import { PASSWORD_HINT } from '../wording';

export function PasswordEditor({ onClose }: EditorProps) {
  const form = useSavingForm({
    schema: passwordChange,
    initial: { currentPassword: '', newPassword: '' },
    save: async (change) => {
      await changePassword(change);
      acknowledge('Password changed');
      onClose();
    },
  });
  return (
    <EditSheet title="Change password" form={form} onClose={onClose}>
      <TextControl name="currentPassword" label="Current password" kind="password" />
      <TextControl
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={PASSWORD_HINT}
      />
    </EditSheet>
  );
}

export function NewAdministratorEditor({ onClose }: EditorProps) {
  const form = useSavingForm({
    schema: newAdministrator,
    initial: { displayName: '', email: '', password: '' },
    save: (person) => addAdministrator(person).then(onClose),
  });
  return (
    <EditSheet title="New administrator" form={form} onClose={onClose}>
      <TextControl name="displayName" label="Name" autoComplete="off" />
      <TextControl name="email" label="E-mail" kind="email" autoComplete="off" />
      <TextControl
        name="password"
        label="Password"
        kind="newPassword"
        hint={`${PASSWORD_HINT} No e-mail is sent, so pass it on yourself.`}
      />
    </EditSheet>
  );
}
