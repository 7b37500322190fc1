import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

export type ReportView = 'usage' | 'log';

const VIEWS: [ReportView, string][] = [
  ['usage', 'Usage'],
  ['log', 'Entry and exit log'],
];

export function ViewSwitch(props: { view: ReportView; onChange: (view: ReportView) => void }) {
  return (
    <View
      role="tablist"
      aria-label="View"
      className="flex-row rounded-full border border-line bg-card"
    >
      {VIEWS.map(([view, label]) => {
        const isShown = view === props.view;
        return (
          <Touchable
            key={view}
            role="tab"
            label={label}
            aria-selected={isShown}
            onPress={() => props.onChange(view)}
            className={`-m-px min-h-11 justify-center rounded-full border px-3.5 ${isShown ? 'border-accent-ink bg-accent-soft' : 'border-transparent'}`}
          >
            <Text variant="label" tone={isShown ? 'accent-ink' : 'ink'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
