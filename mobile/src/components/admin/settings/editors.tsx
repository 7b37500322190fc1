import {
  alarmLeadMinutes,
  graceMinutes,
  kioskPin,
  organisationSettings,
  type SettingsChange,
} from '@doorplate/core';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { useSavingForm } from '@/hooks/use-saving-form';
import { changeSettings } from '@/hooks/use-settings';
import { acknowledge } from '../acknowledgement';
import { ChoiceControl, FieldPair, TextControl } from '../forms/controls';
import { EditSheet } from '../forms/edit-sheet';
import { TimeZoneControl, TimeZoneList } from '../forms/time-zone';
import { typedNumber } from '../forms/typed-number';
import { useOrganisation } from '../organisation';
import { DAY_NAMES, GRACE_HINT, PIN_HINT } from '../wording';

export interface EditorProps {
  onClose: () => void;
}

const DAYS = DAY_NAMES.map((label, index) => ({ value: index + 1, label }));
const CLOCKS = [24, 12].map((value) => ({ value, label: `${value}-hour` }));

const useSettingsForm = <Values extends FieldValues>(
  schema: z.ZodType<SettingsChange>,
  initial: Values,
  onClose: () => void,
) =>
  useSavingForm({
    schema,
    initial,
    save: async (change) => {
      await changeSettings(change);
      acknowledge('Settings saved');
      onClose();
    },
  });

export function NameEditor({ onClose }: EditorProps) {
  const { name } = useOrganisation();
  const form = useSettingsForm(organisationSettings.pick({ name: true }), { name }, onClose);
  return (
    <EditSheet title="Organisation" form={form} onClose={onClose}>
      <TextControl name="name" label="Organisation name" />
    </EditSheet>
  );
}

export function TimeEditor({ onClose }: EditorProps) {
  const { timezone, clockHours } = useOrganisation();
  const [picking, setPicking] = useState(false);
  const editor = useSettingsForm(
    organisationSettings.pick({ timezone: true, clockHours: true }),
    { timezone, clockHours },
    onClose,
  );
  const onBack = () => setPicking(false);
  const pick = (zone: string) => {
    editor.form.setValue('timezone', zone, { shouldDirty: true });
    onBack();
  };
  const zones = {
    title: 'Timezone',
    onBack,
    content: <TimeZoneList chosen={editor.form.getValues('timezone')} onPick={pick} />,
  };
  return (
    <EditSheet
      title="Timezone and clock"
      form={editor}
      detour={picking ? zones : undefined}
      onClose={onClose}
    >
      <TimeZoneControl onPress={() => setPicking(true)} />
      <ChoiceControl name="clockHours" label="Clock" options={CLOCKS} />
    </EditSheet>
  );
}

export function HoursEditor({ onClose }: EditorProps) {
  const { workStart, workEnd, workDays } = useOrganisation();
  const schema = organisationSettings.pick({ workStart: true, workEnd: true, workDays: true });
  const form = useSettingsForm(schema, { workStart, workEnd, workDays }, onClose);
  return (
    <EditSheet title="Working hours" form={form} onClose={onClose}>
      <FieldPair hint="24-hour times. Reports measure utilisation against these hours.">
        <TextControl name="workStart" label="Start" kind="time" />
        <TextControl name="workEnd" label="End" kind="time" />
      </FieldPair>
      <ChoiceControl name="workDays" label="Working days" options={DAYS} />
    </EditSheet>
  );
}

export function DefaultsEditor({ onClose }: EditorProps) {
  const { defaultGraceMin, defaultAlarmLeadMin } = useOrganisation();
  const form = useSettingsForm(
    z.object({
      defaultGraceMin: typedNumber(graceMinutes),
      defaultAlarmLeadMin: typedNumber(alarmLeadMinutes),
    }),
    { defaultGraceMin: String(defaultGraceMin), defaultAlarmLeadMin: String(defaultAlarmLeadMin) },
    onClose,
  );
  return (
    <EditSheet title="Grace and alarm" form={form} onClose={onClose}>
      <TextControl
        name="defaultGraceMin"
        label="Default grace minutes"
        kind="number"
        hint={`How long a booking waits for check-in before it is released. ${GRACE_HINT}`}
      />
      <TextControl
        name="defaultAlarmLeadMin"
        label="Default alarm lead minutes"
        kind="number"
        hint="How long before a meeting’s end the door sounds its alarm."
      />
    </EditSheet>
  );
}

export function PinEditor({ onClose }: EditorProps) {
  const form = useSettingsForm(z.object({ kioskPin }), { kioskPin: '' }, onClose);
  return (
    <EditSheet title="Kiosk PIN" form={form} onClose={onClose}>
      <TextControl name="kioskPin" label="New kiosk PIN" kind="pin" hint={PIN_HINT} />
    </EditSheet>
  );
}
