import { StyleSheet, View } from 'react-native';
import { normalizeDeg } from '../../../../domain/geo.js';
import { drawingText, tacticalSymbol } from '../../../../domain/schemas/incidents.js';
import { centerOf, circleAround, shapeOf } from '../../../../domain/situation/shapes.js';
import {
  Button,
  IconButton,
  layouts,
  target,
  Text,
  useBackButton,
  useDialogs,
} from '../../../components/index.js';
import { useDraftingActions, useSituationActions, useText } from '../../../context/stores.js';
import { useMapGestures, useToolShown } from '../../shared/map/toolHooks.js';
import { useEdit } from '../../shared/useEdit.js';
import { InkRow } from './InkRow.js';
import { ItemFacts } from './ItemFacts.js';
import { RadiusRow } from './RadiusRow.js';
import { useSelectAt } from './useSelection.js';

const TURN_DEG = 15;

/** Edits the selected item. Its place and shape are changed on the map, by its handles. */
export function ItemSheet({ item, onRemoved }) {
  const { t } = useText();
  const situationActions = useSituationActions();
  const draftingActions = useDraftingActions();
  const dialogs = useDialogs();
  const edit = useEdit();
  const selectAt = useSelectAt();
  const shape = shapeOf(item);
  const change = (fields) =>
    edit(() => situationActions.change(item, fields), { incidentId: item.incidentId });
  const turn = (degrees) => change({ rotationDeg: normalizeDeg(item.rotationDeg + degrees) });
  const deselect = () => draftingActions.choose({ selectedId: null });

  useMapGestures({ onPress: selectAt, onLongPress: selectAt });
  useBackButton(useToolShown(), deselect);

  async function remove() {
    if (await edit(() => situationActions.remove(item))) onRemoved?.(item);
  }

  const wording = t(shape === 'text' ? 'shape.text' : 'draw.label');
  function relabel() {
    const [field, schema] =
      shape === 'symbol'
        ? ['label', tacticalSymbol.shape.label]
        : ['text', drawingText.min(shape === 'text' ? 1 : 0)];
    return dialogs.prompt({
      title: wording,
      label: wording,
      hideLabel: true,
      initial: item[field] ?? '',
      schema,
      save: (typed) => change({ [field]: typed }),
    });
  }

  const square = { variant: 'secondary', size: target.main };
  const footer = (
    <View style={layouts.line}>
      <IconButton
        {...square}
        icon="trash"
        tone="danger"
        label={t('common.delete')}
        onPress={remove}
      />
      <Button grow variant="secondary" icon="pricetag-outline" label={wording} onPress={relabel} />
      <Button grow label={t('common.done')} onPress={deselect} />
    </View>
  );
  return (
    <ItemFacts item={item} footer={footer}>
      {shape === 'circle' && (
        <RadiusRow
          value={item.radiusM}
          onChange={(radiusM) => change(circleAround(centerOf(item), radiusM))}
        />
      )}
      {shape === 'symbol' ? (
        <View style={layouts.line}>
          <IconButton
            {...square}
            icon="reload"
            repeats
            label={t('draw.turnLeft')}
            style={[layouts.grow, styles.mirrored]}
            onPress={() => turn(-TURN_DEG)}
          />
          <Text variant="heading" center style={styles.angle}>
            {Math.round(normalizeDeg(item.rotationDeg))}°
          </Text>
          <IconButton
            {...square}
            icon="reload"
            repeats
            label={t('draw.turnRight')}
            style={layouts.grow}
            onPress={() => turn(TURN_DEG)}
          />
        </View>
      ) : (
        <InkRow value={item.color} onChange={(color) => change({ color })} />
      )}
    </ItemFacts>
  );
}

const styles = StyleSheet.create({
  angle: { minWidth: target.main },
  mirrored: { transform: [{ scaleX: -1 }] },
});
