import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { MOOD_SURFACES, type Mood } from './badge';
import { Icon } from './icon';
import { Text } from './text';

const GLYPHS = { good: CircleCheck, warn: TriangleAlert, bad: CircleAlert, quiet: Info };

/** A message in the flow of a page or a form. A bad one is read out when it appears. */
export function Notice({ mood = 'bad', children }: { mood?: Mood; children?: string | null }) {
  if (!children) return null;
  return (
    <View
      role={mood === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-input p-3 ${MOOD_SURFACES[mood]}`}
    >
      <Icon glyph={GLYPHS[mood]} size={18} tone={mood} />
      <Text variant="caption" tone={mood} className="flex-1 leading-[19px]">
        {children}
      </Text>
    </View>
  );
}
