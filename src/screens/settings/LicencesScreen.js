import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import licences from '../../../assets/licences.json';
import { CardSlice, Row, Screen, space, useDialogs } from '../../components/index.js';
import { useText } from '../../context/text.js';

export function LicencesScreen() {
  const { t } = useText();
  const dialogs = useDialogs();
  const { packages, texts } = licences;
  const textOf = ({ text, licence }) =>
    texts[text] ?? t('settings.about.publishedUnder', { licence });
  return (
    <Screen scroll={false} title={t('settings.about.licences')}>
      <FlashList
        data={packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === packages.length - 1}>
            <Row
              title={item.name}
              subtitle={item.licence}
              onPress={() => dialogs.inform({ title: item.name, message: textOf(item) })}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.md } });
