import licences from '../../../assets/licences.json';
import { layouts, Row, RowList, Screen, useDialogs } from '../../components/index.js';
import { useText } from '../../context/stores.js';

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
        contentContainerStyle={layouts.listEnd}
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
