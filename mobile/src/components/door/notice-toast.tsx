import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useAfterPaint } from '@/hooks/door/use-after-paint';
import { useAnnouncement } from '@/hooks/door/use-announcement';
import { useDoorState } from '@/hooks/door/use-door';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { DoorText } from './door-text';

/** The door's brief answer to a tap. */
export function NoticeToast() {
  const notice = useAfterPaint(useDoorState((state) => state.notice));
  const { px, margin } = useDoorLayout();
  useAnnouncement(notice?.text);
  const size = px(24, 17);
  const done = notice?.tone === 'done';
  return (
    <View
      role="status"
      className="absolute items-center"
      style={{ top: px(12), left: margin, right: margin, pointerEvents: 'none' }}
    >
      {notice && (
        <View
          className="max-w-full flex-row items-center rounded-[32px] bg-white"
          style={{ gap: size / 2, paddingHorizontal: size * 1.1, paddingVertical: size * 0.6 }}
        >
          <Icon
            glyph={done ? CircleCheck : CircleAlert}
            size={size * 1.15}
            tone={done ? 'vacant' : 'busy'}
          />
          <DoorText size={size} weight="600" tone="night" lines={0} className="shrink">
            {notice.text}
          </DoorText>
        </View>
      )}
    </View>
  );
}
