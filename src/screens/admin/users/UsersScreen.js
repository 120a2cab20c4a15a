import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  layouts,
  Screen,
  space,
  useBackButton,
  useDialogs,
  useLeaveGuard,
  widths,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/stores.js';
import { AwaitingServer, OutdatedNotice } from '../../shared/ServerState.js';
import { useServerData } from '../../shared/useServerData.js';
import { UserEditor } from './UserEditor.js';
import { UserList } from './UserList.js';

const NEW = 'new';

/** The editor stands beside the list or in its place, so turning the device loses nothing typed. */
export function UsersScreen() {
  const { t } = useText();
  const { wide } = useAppearance();
  const dialogs = useDialogs();
  const server = useServerData('/admin/users');
  const [openId, setOpenId] = useState(null);
  const [dirty, setDirty] = useState(false);

  const users = server.data?.users;
  const user = users?.find(({ id }) => id === openId);
  const editorAlone = Boolean(openId) && !wide;

  async function open(id) {
    if (id !== openId && (!dirty || (await dialogs.confirmDiscard()))) setOpenId(id);
  }

  function finish() {
    setOpenId(null);
    server.reload();
  }

  useLeaveGuard(dirty);
  useBackButton(editorAlone, () => open(null));

  const tally = users && { active: users.filter((one) => one.active).length, total: users.length };
  const heading = editorAlone
    ? { title: user?.displayName ?? t('admin.users.add'), onBack: () => open(null) }
    : { title: t('admin.areas.users'), subtitle: tally && t('admin.users.tally', tally) };

  return (
    <Screen full scroll={false} {...heading}>
      <OutdatedNotice {...server} />
      {users ? (
        <View style={styles.panes}>
          <View style={[wide ? styles.list : layouts.fill, editorAlone && layouts.hidden]}>
            <UserList users={users} selectedId={openId} onOpen={open} onAdd={() => open(NEW)} />
          </View>
          {openId && (
            <UserEditor
              key={openId}
              user={user}
              onDirty={setDirty}
              onSaved={finish}
              onAccessChanged={dirty ? server.reload : finish}
            />
          )}
          {!openId && wide && (
            <View style={layouts.fill}>
              <EmptyState icon="people" title={t('admin.users.choose')} />
            </View>
          )}
        </View>
      ) : (
        <AwaitingServer {...server} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.md },
  list: { width: widths.panel, maxWidth: '46%' },
});
