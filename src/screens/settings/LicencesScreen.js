import { StyleSheet } from 'react-native';
import licences from '../../../assets/licences.json';
import { Row, RowList, Screen, space, useDialogs } from '../../components/index.js';
import { useText } from '../../context/text.js';

export function LicencesScreen() {
  const { t } = useText();
  const dialogs = useDialogs();
  const { packages, texts } = licences;
  const textOf = ({ text, licence }) =>
    texts[text] ?? t('settings.about.publishedUnder', { licence });
  return (
    <Screen scroll={false} title={t('settings.about.licences')}>
      <RowList
        data={packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        renderRow={(item) => (
          <Row
            title={item.name}
            subtitle={item.licence}
            onPress={() => dialogs.inform({ title: item.name, message: textOf(item) })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.md } });
