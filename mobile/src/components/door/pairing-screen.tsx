import { PAIRING_CODE_LENGTH } from '@doorplate/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { BackToStart } from '@/components/shell/back-to-start';
import { Icon } from '@/components/ui/icon';
import { Wordmark } from '@/components/ui/wordmark';
import { useDoorState } from '@/hooks/door/use-door';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { isOffline } from '@/stores/door/door-view';
import { DoorText } from './door-text';
import { countdown } from './wording';

function CodeTiles({ code }: { code?: string }) {
  const { px, margin } = useDoorLayout();
  const gap = px(14, 6);
  const room = useWindowDimensions().width - 2 * margin - (PAIRING_CODE_LENGTH - 1) * gap;
  const width = Math.min(px(112), room / PAIRING_CODE_LENGTH);
  return (
    <View
      accessible
      role="img"
      aria-label={code ? `Pairing code ${[...code].join(' ')}` : 'No pairing code yet'}
      className="flex-row"
      style={{ gap }}
    >
      {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          className="items-center justify-center border border-line bg-card"
          style={{ width, height: width * 1.28, borderRadius: width / 6 }}
        >
          <DoorText size={width * 0.72} weight="700" tone={code ? 'ink' : 'edge'}>
            {code?.[index] ?? '·'}
          </DoorText>
        </View>
      ))}
    </View>
  );
}

export function PairingScreen() {
  const { px, margin } = useDoorLayout();
  const offline = useDoorState(isOffline);
  const pairing = useDoorState((state) => state.pairing);
  const now = useDoorState((state) => state.now);
  const live = pairing && !offline ? pairing : undefined;
  const size = px(20, 16);
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center"
      contentContainerStyle={{ padding: margin, gap: px(26) }}
    >
      <View className="items-center" style={{ gap: px(14) }}>
        <Wordmark size={px(36, 26)} />
        <DoorText role="heading" size={px(30, 20)} weight="500">
          Pair this tablet with a room
        </DoorText>
      </View>
      <CodeTiles code={live?.code} />
      <DoorText size={size} tone="quiet" lines={0} className="text-center">
        In the admin area, open Rooms, choose the room and tap Pair tablet.
      </DoorText>
      {offline ? (
        <View role="alert" className="flex-row items-center gap-2">
          <Icon glyph={WifiOff} size={size} tone="warn" />
          <DoorText size={size} weight="500" tone="warn">
            No connection – pairing paused
          </DoorText>
        </View>
      ) : (
        <DoorText role="timer" size={size} weight="500">
          {live ? `New code in ${countdown(live.expiresAt, now)}` : 'Getting a code'}
        </DoorText>
      )}
      <BackToStart />
    </ScrollView>
  );
}
