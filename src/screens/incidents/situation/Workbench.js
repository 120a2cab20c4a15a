import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  IconButton,
  inLine,
  radius,
  space,
  Text,
  useSave,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import {
  useCameraActions,
  useDrafting,
  useDraftingActions,
  useHasRole,
  useLayerSwitchActions,
  useSituation,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { lastDiscard } from '../../../stores/incidents/drafting.js';
import { MapTop } from '../../shared/map/MapTop.js';
import { OfflineBadge } from '../../shared/map/OfflineBadge.js';
import { useToolShown } from '../../shared/map/toolHooks.js';
import { IncidentChip } from '../IncidentChip.js';
import { ItemSheet } from './ItemSheet.js';
import { useSelected } from './useSelection.js';

function UndoBar({ hint }) {
  const { t } = useText();
  const { undo, redo } = useDraftingActions();
  const save = useSave();
  const draft = useDrafting((state) => state.draft);
  const history = useSituation((situation) => situation.history);
  const incidentId = useSituation((situation) => situation.incidentId);
  const discard = useDrafting((state) => lastDiscard(state, { incidentId, history }));
  return (
    <View style={styles.bar}>
      <IconButton
        overMap
        repeats
        icon="arrow-undo"
        label={t('common.undo')}
        disabled={!discard && draft.points.length + history.undo.length === 0}
        onPress={() => save(undo)}
      />
      <IconButton
        overMap
        repeats
        icon="arrow-redo"
        label={t('draw.redo')}
        disabled={draft.undone.length + history.redo.length === 0}
        onPress={() => save(redo)}
      />
      {hint ? (
        <View style={styles.hint}>
          <Text variant="label" aria-live="polite">
            {hint}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** What the editing tools share: undo and redo, a hint, and the selected item's sheet in place of theirs. */
export function Workbench({ hint, onRemoved, children }) {
  const { closeTool } = useToolActions();
  const { setFollowing } = useCameraActions();
  const { setLayer } = useLayerSwitchActions();
  const draftingActions = useDraftingActions();
  const selected = useSelected();
  const canCommand = useHasRole('commander');
  const shown = useToolShown();
  const { small } = useAppearance();

  useEffect(() => {
    if (!shown) return;
    setLayer('drawings', true);
    setFollowing(false);
    if (!canCommand) closeTool();
  }, [closeTool, setFollowing, setLayer, shown, canCommand]);
  useEffect(
    () => () => draftingActions.choose({ selectedId: null, sign: null }),
    [draftingActions],
  );

  return (
    <>
      <MapTop replace={small}>
        {small && (
          <View style={styles.bar}>
            <IncidentChip />
            <OfflineBadge />
          </View>
        )}
        <UndoBar hint={!selected && hint} />
      </MapTop>
      {selected ? <ItemSheet item={selected} onRemoved={onRemoved} /> : children}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { ...inLine, gap: space.sm, pointerEvents: 'box-none' },
  hint: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
