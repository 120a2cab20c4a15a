import { View } from 'react-native';
import { layouts, Scroller } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { SecretCard } from '../SecretCard.js';

export function IssuedPasswordCard({ issued: { title, displayName, username, password }, onDone }) {
  const { t } = useText();
  return (
    <View style={layouts.pane}>
      <Scroller>
        <SecretCard
          title={`${title}: ${displayName}`}
          notice={t('admin.users.handOver')}
          secret={password}
          facts={[
            [t('admin.users.username'), username],
            [t('auth.password'), password],
          ]}
          hint={t('admin.users.passwordHint')}
          onDone={onDone}
        />
      </Scroller>
    </View>
  );
}
