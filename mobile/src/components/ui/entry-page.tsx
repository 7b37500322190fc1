import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from './card';
import { pageColumn } from './page';
import { Text } from './text';
import { Wordmark } from './wordmark';

interface Props {
  title: string;
  message?: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** One centred card under the wordmark, for the screens that come before the tabs. */
export function EntryPage({ title, message, children, footer }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
        >
          <View className="gap-6 pt-8" style={{ ...pageColumn(480), paddingBottom: bottom + 32 }}>
            <View className="items-center">
              <Wordmark />
            </View>
            <Card className="gap-4 p-6">
              <View className="gap-1">
                <Text role="heading" aria-level={1} variant="heading">
                  {title}
                </Text>
                {message !== undefined && (
                  <Text variant="caption" tone="quiet" className="leading-5">
                    {message}
                  </Text>
                )}
              </View>
              {children}
            </Card>
            {footer}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
