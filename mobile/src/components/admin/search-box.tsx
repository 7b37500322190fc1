import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Input, type InputProps } from '@/components/ui/input';

export function SearchBox(input: InputProps) {
  return (
    <View className="justify-center">
      <Input
        placeholder={input.label}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={{ paddingLeft: 42 }}
        {...input}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon glyph={Search} size={18} tone="quiet" />
      </View>
    </View>
  );
}
