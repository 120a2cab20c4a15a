import { useState } from 'react';
import { EmptyState, Screen, SplitView, useDialogs } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/text.js';
import { AwaitingServer, OutdatedNotice } from '../ServerState.js';
import { useServerData } from '../useServerData.js';
import { UserEditor } from './UserEditor.js';
import { UserList } from './UserList.js';

export function UsersScreen({ navigation }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const dialogs = useDialogs();
  const server = useServerData('/admin/users');
  const users = server.data?.users;
  const [beside, setBeside] = useState(null);
  const [dirty, setDirty] = useState(false);

  async function edit(user) {
    if (!wide) navigation.navigate('UserEditor', { user });
    else if (beside && beside.user?.id === user?.id) return;
    else if (!dirty || (await dialogs.confirmDiscard())) setBeside({ user });
  }

  function finish() {
    setBeside(null);
    server.reload();
  }

  const detail = beside ? (
    <UserEditor key={beside.user?.id} user={beside.user} onDirty={setDirty} onDone={finish} />
  ) : (
    <EmptyState icon="people" title={t('admin.users.choose')} />
  );
  const active = users?.filter((user) => user.active).length;
  const tally = users && { active, total: users.length };

  return (
    <Screen
      full
      scroll={false}
      title={t('admin.areas.users')}
      subtitle={tally && t('admin.users.tally', tally)}
    >
      <OutdatedNotice {...server} />
      {users ? (
        <SplitView detail={detail}>
          <UserList
            users={users}
            selectedId={beside?.user?.id}
            onOpen={edit}
            onAdd={() => edit()}
          />
        </SplitView>
      ) : (
        <AwaitingServer {...server} />
      )}
    </Screen>
  );
}
