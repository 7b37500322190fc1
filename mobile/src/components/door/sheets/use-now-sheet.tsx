import { formatTime, INSTANT_TITLE, TITLE_LIMIT } from '@doorplate/core';
import { useState } from 'react';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { useDoorState } from '@/hooks/door/use-door';
import { TOUCH_TARGET } from '@/hooks/door/use-door-layout';
import { useSheetTap } from '@/hooks/door/use-sheet-tap';
import { isOffline } from '@/stores/door/door-view';
import { DoorButton } from '../door-button';
import { ChoiceTiles } from './choice-tiles';
import { DoorSheet, type RoomSheetProps } from './door-sheet';

const USUAL_MINUTES = 30;
const LONGEST_NAME = 24;

export function UseNowSheet({ view: { useNow, schedule }, onClose }: RoomSheetProps) {
  const tap = useSheetTap(onClose);
  const offline = useDoorState(isOffline);
  const [minutes, setMinutes] = useState(USUAL_MINUTES);
  const [title, setTitle] = useState('');
  const [busy, setBusy] = useState(false);

  // As the next meeting nears, the chosen length can stop fitting while the sheet is open.
  const fitting = useNow.filter(({ fits }) => fits);
  const choice = fitting.findLast((each) => each.minutes <= minutes) ?? fitting[0];
  if (!choice) return null;

  async function book(end: number) {
    setBusy(true);
    await tap((taps) => taps.bookNow(end, title));
  }

  const { name } = schedule.room;
  const confirm = `Book until ${formatTime(choice.end, schedule.settings)}`;
  return (
    <DoorSheet
      title={`Use ${name.length > LONGEST_NAME ? 'this room' : name} now`}
      typed={title}
      onClose={onClose}
    >
      {(held) => (
        <>
          <ChoiceTiles
            choices={useNow}
            style={schedule.settings}
            selected={choice}
            held={held || busy}
            onChoose={(chosen) => setMinutes(chosen.minutes)}
          />
          <Field label="Title (optional)">
            <Input
              label="Title (optional)"
              placeholder={INSTANT_TITLE}
              value={title}
              onChangeText={setTitle}
              maxLength={TITLE_LIMIT}
              autoComplete="off"
              enterKeyHint="done"
              style={{ minHeight: TOUCH_TARGET, fontSize: 20, paddingHorizontal: 20 }}
            />
          </Field>
          <DoorButton
            label={offline && !busy ? 'Needs a connection' : confirm}
            fill="white"
            ink="night"
            disabled={offline && !busy}
            held={held}
            busy={busy}
            onPress={() => book(choice.end)}
          />
        </>
      )}
    </DoorSheet>
  );
}
