import Info from 'lucide-react-native/icons/info';
import { Children, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLayout } from '../use-layout';

interface Props {
  title: string;
  /** The one thing to take from it. */
  note: string;
  action?: ReactNode;
  onExplain?: () => void;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  children?: ReactNode;
}

export function Panel({ title, note, action, onExplain, flush, children }: Props) {
  return (
    <Card className="grow overflow-hidden">
      <View className="flex-row items-start pb-3 pl-5 pr-2 pt-2">
        <View className="flex-1 gap-0.5 pr-2 pt-2.5">
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <Text variant="caption" tone="quiet" aria-live="polite">
            {note}
          </Text>
        </View>
        {action}
        {onExplain && <IconButton icon={Info} label={`Explain ${title}`} onPress={onExplain} />}
      </View>
      <View className={flush ? '' : 'grow gap-3 px-5 pb-4'}>{children}</View>
    </Card>
  );
}

/** Side by side where there is room. Lists are `uneven`, so that one can grow alone. */
export function PanelPair({ uneven, children }: { uneven?: boolean; children: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <View className={`gap-4 ${isWide ? `flex-row ${uneven ? 'items-start' : ''}` : ''}`}>
      {Children.map(children, (panel, index) => (
        <View style={isWide && { flex: index === 0 ? 4 : 3 }}>{panel}</View>
      ))}
    </View>
  );
}

const MORE_AT_ONCE = 50;

/** The first few items, and the button that shows more of them. */
export function useFirstOf<Item>(items: Item[], few: number) {
  const [limit, setLimit] = useState(few);
  const hidden = items.length - limit;
  const more = hidden > 0 && (
    <View className="border-t border-line py-1">
      <Button
        kind="quiet"
        label={
          hidden > MORE_AT_ONCE ? `Show ${MORE_AT_ONCE} more of ${hidden}` : `Show ${hidden} more`
        }
        onPress={() => setLimit(limit + MORE_AT_ONCE)}
      />
    </View>
  );
  return { shown: items.slice(0, limit), more };
}
