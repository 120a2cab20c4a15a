import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Hideable,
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
import { useServerList } from '../../shared/useServerData.js';
import { leaveSecretQuestion } from '../SecretCard.js';
import { IssuedPasswordCard } from './IssuedPasswordCard.js';
import { UserEditor } from './UserEditor.js';
import { UserList } from './UserList.js';

const NEW = 'new';

/** The editor stands beside the list or in its place, so turning the device loses nothing typed. */
export function UsersScreen() {
  const { t } = useText();
  const { wide } = useAppearance();
  const dialogs = useDialogs();
  const server = useServerList('/admin/users');
  const [openId, setOpenId] = useState(null);
  const [dirty, setDirty] = useState(false);
  const [issued, setIssued] = useState(null);

  const users = server.data?.users;
  const user = users?.find(({ id }) => id === openId);
  const editorAlone = Boolean(openId || issued) && !wide;

  async function open(id) {
    if (issued && !(await dialogs.confirm(leaveSecretQuestion(t)))) return;
    setIssued(null);
    if (id !== openId && (!dirty || (await dialogs.confirmDiscard()))) setOpenId(id);
  }

  function finish() {
    setOpenId(null);
    server.reload();
  }

  useLeaveGuard(dirty || Boolean(issued), issued && leaveSecretQuestion(t));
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
          <Hideable hidden={editorAlone} style={wide ? styles.list : layouts.fill}>
            <UserList users={users} selectedId={openId} onOpen={open} onAdd={() => open(NEW)} />
          </Hideable>
          {openId && (
            <Hideable hidden={issued} style={layouts.fill}>
              <UserEditor
                key={openId}
                user={user}
                onDirty={setDirty}
                onSaved={finish}
                onIssued={setIssued}
                onAccessChanged={dirty ? server.reload : finish}
              />
            </Hideable>
          )}
          {issued && <IssuedPasswordCard issued={issued} onDone={() => setIssued(null)} />}
          {!openId && !issued && wide && (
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
