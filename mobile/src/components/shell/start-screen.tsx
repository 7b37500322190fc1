import { Redirect, router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Tablet from 'lucide-react-native/icons/tablet';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { EntryPage } from '@/components/ui/entry-page';
import { Row, RowGroup } from '@/components/ui/rows';
import { deviceSecret } from '@/services/secrets';
import { useInstallation, type Role } from '@/stores/installation';
import { ServerScreen } from './server-screen';

export function StartScreen() {
  const native = Platform.OS !== 'web';
  const { address, role } = useInstallation();
  const [checked, setChecked] = useState<{ address: string | null; paired: boolean }>();
  const [changingServer, setChangingServer] = useState(false);
  useEffect(() => {
    void deviceSecret
      .read()
      .catch(() => null)
      .then((secret) => setChecked({ address, paired: secret !== null }));
  }, [address]);

  const choose = (chosen: Role) =>
    native ? useInstallation.setState({ role: chosen }) : router.push(`/${chosen}`);

  if (checked?.address !== address) return null;
  if (native && (address === null || changingServer))
    return <ServerScreen onDone={() => setChangingServer(false)} />;
  if (checked.paired) return <Redirect href="/door" />;
  if (role) return <Redirect href={`/${role}`} />;
  return (
    <EntryPage
      title="What is this device for?"
      footer={
        native && (
          <RowGroup>
            <Row
              icon={Server}
              label="Server"
              detail={address ?? undefined}
              onPress={() => setChangingServer(true)}
            />
          </RowGroup>
        )
      }
    >
      <RowGroup>
        <Row
          icon={Tablet}
          label="Door tablet"
          detail="Hangs outside a room and shows its bookings"
          onPress={() => choose('door')}
        />
        <Row
          icon={Settings}
          label="Administrator"
          detail="Manages rooms, tablets and reports"
          onPress={() => choose('admin')}
        />
      </RowGroup>
    </EntryPage>
  );
}
