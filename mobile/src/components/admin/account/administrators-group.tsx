import type { Administrator } from '@doorplate/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { IconButton } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { removeAdministrator } from '@/hooks/use-account';
import { Removal } from '../forms/removal';
import { NewAdministratorEditor } from './account-editors';

export function AdministratorsGroup({ administrators }: { administrators: Administrator[] }) {
  const [adding, setAdding] = useState(false);
  const [removed, setRemoved] = useState<Administrator>();
  const closeRemoval = () => setRemoved(undefined);
  return (
    <>
      <RowGroup title="Administrators">
        {administrators.map((person) => (
          <Row
            key={person.id}
            icon={UserRound}
            label={person.isYou ? `${person.displayName} (you)` : person.displayName}
            detail={person.email}
            trailing={
              administrators.length > 1 && (
                <IconButton
                  icon={UserX}
                  label={`Remove ${person.displayName}`}
                  onPress={() => setRemoved(person)}
                />
              )
            }
          />
        ))}
        <Row icon={UserPlus} label="Add administrator" onPress={() => setAdding(true)} />
      </RowGroup>
      {adding && <NewAdministratorEditor onClose={() => setAdding(false)} />}
      {removed && (
        <Sheet title={`Remove ${removed.displayName}?`} onClose={closeRemoval}>
          <Removal
            message={`${removed.isYou ? 'You are' : 'They are'} signed out at once and can no longer sign in.`}
            confirmLabel="Remove access"
            remove={() => removeAdministrator(removed.id)}
            onDone={closeRemoval}
            onCancel={closeRemoval}
          />
        </Sheet>
      )}
    </>
  );
}
