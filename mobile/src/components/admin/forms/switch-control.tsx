import { useController } from 'react-hook-form';
import { Platform, Switch, View } from 'react-native';
import { Hint } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useColours } from '@/theme';

export function SwitchControl({
  name,
  label,
  hint,
}: {
  name: string;
  label: string;
  hint: string;
}) {
  const { field } = useController({ name });
  const colours = useColours();
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        <Hint>{hint}</Hint>
      </View>
      <Switch
        aria-label={label}
        value={field.value}
        onValueChange={field.onChange}
        trackColor={{ true: colours.accent, false: colours.edge }}
        thumbColor={colours.white}
        {...Platform.select<object>({
          web: { activeThumbColor: colours.white, style: { height: 24 } },
        })}
      />
    </View>
  );
}
