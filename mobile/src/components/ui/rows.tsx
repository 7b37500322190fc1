import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text
          role="heading"
          aria-level={2}
          variant="small"
          tone="quiet"
          className="px-4 uppercase tracking-wide"
        >
          {title}
        </Text>
      )}
      <Card className="overflow-hidden">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

function IconTile({ icon, danger }: { icon: Glyph; danger?: boolean }) {
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-xl ${danger ? 'bg-bad-soft' : 'bg-accent-soft'}`}
    >
      <Icon glyph={icon} tone={danger ? 'bad' : 'accent-ink'} />
    </View>
  );
}

interface RowProps {
  icon: Glyph;
  label: string;
  detail?: string;
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

export function Row({ icon, label, detail, trailing, danger, onPress }: RowProps) {
  const layout = 'min-h-16 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      <IconTile icon={icon} danger={danger} />
      <View className="flex-1 gap-0.5">
        <Text tone={danger ? 'bad' : 'ink'} className="font-medium">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      className={layout}
      style={{ outlineOffset: -2 }}
    >
      {content}
      {!danger && <Icon glyph={ChevronRight} size={18} tone="quiet" />}
    </Touchable>
  );
}
