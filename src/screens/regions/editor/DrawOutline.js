import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  IconButton,
  layouts,
  Screen,
  space,
  target,
  useBackButton,
  useDialogs,
} from '../../../components/index.js';
import { useNight, useText } from '../../../context/stores.js';
import { regionOutlinesLayer } from '../../../services/regions/coverageLayer.js';
import { cornersLayer, outlineThrough } from '../../../services/regions/outlineLayers.js';
import { MapPreview } from '../../shared/map/MapPreview.js';

/** Draws an outline, a corner with each tap on the map. */
export function DrawOutline({ area, others, onPick, onBack }) {
  const { t } = useText();
  const night = useNight();
  const dialogs = useDialogs();
  const map = useRef(null);
  const [corners, setCorners] = useState([]);
  const outline = useMemo(() => outlineThrough(corners), [corners]);
  const descriptions = useMemo(
    () => [regionOutlinesLayer(others, { night }), cornersLayer(corners)],
    [others, corners, night],
  );

  async function leave() {
    if (!outline || (await dialogs.confirmDiscard())) onBack();
  }
  useBackButton(Boolean(outline), leave);

  return (
    <Screen
      full
      scroll={false}
      title={t('regions.draw.title')}
      subtitle={
        corners.length > 0
          ? t('regions.draw.corners', { count: corners.length })
          : t('regions.draw.hint')
      }
      onBack={leave}
      footer={
        <ButtonRow>
          <Button
            repeats
            variant="secondary"
            icon="arrow-undo"
            label={t('common.undo')}
            disabled={corners.length === 0}
            onPress={() => setCorners((some) => some.slice(0, -1))}
          />
          <Button
            icon="checkmark"
            label={t('common.done')}
            disabled={!outline}
            onPress={() => onPick({ outline })}
          />
        </ButtonRow>
      }
    >
      <MapPreview
        interactive
        ref={map}
        bbox={area.bbox}
        descriptions={descriptions}
        onPress={({ lat, lon }) => setCorners((some) => [...some, { lat, lon }])}
        style={layouts.fill}
      >
        <View style={styles.buttons}>
          {[
            ['add', 'closer', 1],
            ['remove', 'wider', -1],
          ].map(([icon, words, step]) => (
            <IconButton
              key={icon}
              overMap
              repeats
              size={target.least}
              icon={icon}
              label={t(`regions.draw.${words}`)}
              onPress={() => map.current?.zoomBy(step)}
            />
          ))}
        </View>
      </MapPreview>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: space.sm, right: space.sm, gap: space.sm },
});
