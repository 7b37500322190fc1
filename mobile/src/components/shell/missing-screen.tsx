import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { EntryPage } from '@/components/ui/entry-page';

export function MissingScreen() {
  return (
    <EntryPage title="There is no such page" message="Check the address, or start again.">
      <Button label="Go to the start" onPress={() => router.replace('/')} />
    </EntryPage>
  );
}
