import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { matching } from '../search';
import { SearchBox } from '../search-box';

const SHOWN = 40;

interface Option {
  value: string;
  label: string;
  detail?: string;
}

interface Props<Item extends Option> {
  searchLabel: string;
  options: Item[];
  chosen: string;
  onPick: (option: Item) => void;
}

export function PickList<Item extends Option>({
  searchLabel,
  options,
  chosen,
  onPick,
}: Props<Item>) {
  const [search, setSearch] = useState('');
  const matches = matching(options, search, ({ label, detail = '' }) => `${label} ${detail}`);
  return (
    <View className="min-h-80 gap-2">
      <SearchBox label={searchLabel} value={search} onChangeText={setSearch} />
      <View>
        {matches.slice(0, SHOWN).map((option) => (
          <Touchable
            key={option.value}
            label={option.label}
            onPress={() => onPick(option)}
            className="min-h-12 flex-row items-center gap-3 border-b border-line px-1 py-2"
          >
            <View className="flex-1">
              <Text tone={option.value === chosen ? 'accent-ink' : 'ink'}>{option.label}</Text>
              {option.detail !== undefined && (
                <Text variant="caption" tone="quiet" numberOfLines={1} ellipsizeMode="head">
                  {option.detail}
                </Text>
              )}
            </View>
            {option.value === chosen && <Icon glyph={Check} tone="accent-ink" />}
          </Touchable>
        ))}
      </View>
      <Text variant="caption" tone="quiet" aria-live="polite" className="px-1">
        {matches.length === 0 && 'Nothing matches. Try fewer letters.'}
        {matches.length > SHOWN && `Search to find the other ${matches.length - SHOWN}.`}
      </Text>
    </View>
  );
}
