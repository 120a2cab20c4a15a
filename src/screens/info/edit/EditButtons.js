import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, space } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

export function EditButtons({ editing }) {
  const { t } = useText();
  const chosen = editing.selection && [...editing.selection.values()];
  const disabled = chosen?.length === 0;
  const [second, first] = chosen
    ? [
        {
          icon: 'return-down-forward-outline',
          label: t('info.action.move'),
          onPress: () => editing.startMove(chosen),
        },
        {
          icon: 'trash-outline',
          label: t('info.action.remove'),
          variant: 'danger',
          onPress: () => editing.remove(chosen),
        },
      ]
    : [
        { icon: 'folder-outline', label: t('info.newFolder'), onPress: () => editing.addFolder() },
        {
          icon: 'add',
          label: t('info.import.action'),
          busy: editing.importing,
          onPress: editing.importFiles,
        },
      ];
  return (
    <View style={styles.buttons}>
      <ButtonRow>
        <Button variant="secondary" disabled={disabled} {...second} />
        <Button disabled={disabled} {...first} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { paddingTop: space.sm, paddingBottom: space.md } });
