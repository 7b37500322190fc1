import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';

/** Centres content at a readable width, with the page's padding. */
export const pageColumn = (maxWidth = 1200) =>
  ({ width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: 20 }) as const;

interface Props {
  title: string;
  actions?: ReactNode;
  maxWidth?: number;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** The frame of a tab: its title and actions, then its content. */
export function Page({ title, actions, maxWidth, scrolls = true, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const column = pageColumn(maxWidth);
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View
        className="min-h-[76px] flex-row flex-wrap content-center items-center justify-between gap-3 pb-3 pt-5"
        style={column}
      >
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
        <View className="shrink flex-row flex-wrap items-center gap-2">{actions}</View>
      </View>
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <View className="grow gap-4 pb-6 pt-1.5" style={column}>
            {children}
          </View>
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
