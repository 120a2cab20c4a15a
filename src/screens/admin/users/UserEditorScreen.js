import { Screen } from '../../../components/index.js';
import { useText } from '../../../context/text.js';
import { UserEditor } from './UserEditor.js';

export function UserEditorScreen({ navigation, route }) {
  const { t } = useText();
  const { user } = route.params;
  return (
    <Screen scroll={false} title={user?.displayName ?? t('admin.users.add')}>
      <UserEditor user={user} onDone={navigation.goBack} />
    </Screen>
  );
}
