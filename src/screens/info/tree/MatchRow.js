import { View } from 'react-native';
import { Caption, Icon, IconButton, layouts, Row, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { checkable } from '../../shared/documents/checkable.js';
import { FolderLine } from '../../shared/documents/FolderLine.js';

/** A plan in the review. With an `object` it is ticked or not; without, it leads to the choice. */
export function MatchRow({ match, object, ticked, selected, onToggle, onChoose }) {
  const { t } = useText();
  const { document, objectIds, sure, by } = match;
  const count = objectIds.length;
  if (!object) {
    return (
      <Row title={document.title} wholeTitle selected={selected} onPress={onChoose}>
        <FolderLine folder={document.folder} />
        {count > 0 && (
          <Text variant="label" tone="warning">
            {t('planLinks.candidates', { count })}
          </Text>
        )}
      </Row>
    );
  }
  const { trailing: box, ...asCheckbox } = checkable(ticked);
  const reason = t(`planLinks.by.${sure && object.id === objectIds[0] ? by : 'you'}`);
  const label = t('planLinks.change', { name: document.title });
  return (
    <Row
      {...asCheckbox}
      selected={selected}
      leading={box}
      title={document.title}
      wholeTitle
      onPress={onToggle}
      action={<IconButton icon="create-outline" tone="muted" label={label} onPress={onChoose} />}
    >
      <FolderLine folder={document.folder} />
      <View style={layouts.line}>
        <Icon name="link" size={14} tone={ticked ? 'ready' : 'muted'} />
        <Text variant="label" tone={ticked ? 'ready' : 'muted'} style={layouts.shrink}>
          {[object.ref, object.name].filter(Boolean).join(' ')} <Caption>{reason}</Caption>
        </Text>
      </View>
    </Row>
  );
}
