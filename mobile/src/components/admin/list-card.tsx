import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface Props {
  title: string;
  beside?: ReactNode;
  badge: ReactNode;
  /** The badge's words, for screen readers. */
  state: string;
  lines: string[];
  warning?: string | null;
  onPress: () => void;
}

/** A room or a tablet in its list. */
export function ListCard({ title, beside, badge, state, lines, warning, onPress }: Props) {
  const spoken = [title, state, ...lines, warning].filter(Boolean).join(', ');
  return (
    <Touchable label={spoken} onPress={onPress} className="grow rounded-card">
      <Card className="grow gap-1.5 px-5 py-4">
        <View className="flex-row items-center gap-2.5">
          <Text variant="custom" numberOfLines={2} className="shrink text-[19px] font-bold">
            {title}
          </Text>
          <View className="grow flex-row items-center gap-1">{beside}</View>
          {badge}
        </View>
        {lines.map((line) => (
          <Text key={line} variant="caption" tone="quiet" numberOfLines={2}>
            {line}
          </Text>
        ))}
        {warning ? (
          <View className="flex-row gap-1.5">
            <Icon glyph={TriangleAlert} size={16} tone="accent-ink" />
            <Text variant="caption" tone="accent-ink" className="flex-1">
              {warning}
            </Text>
          </View>
        ) : null}
      </Card>
    </Touchable>
  );
}
