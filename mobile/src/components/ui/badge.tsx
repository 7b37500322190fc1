import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

export const MOOD_SURFACES = {
  good: 'bg-good-soft',
  warn: 'bg-warn-soft',
  bad: 'bg-bad-soft',
  quiet: 'bg-raised',
};
export type Mood = keyof typeof MOOD_SURFACES;

export function Badge({ label, mood, icon }: { label: string; mood: Mood; icon?: Glyph }) {
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${MOOD_SURFACES[mood]}`}
    >
      {icon && <Icon glyph={icon} size={14} tone={mood} />}
      <Text variant="small" tone={mood}>
        {label}
      </Text>
    </View>
  );
}
