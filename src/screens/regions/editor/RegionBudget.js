import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import { mapData } from '../../../../domain/kinds/regions.js';
import { isSameExtent } from '../../../../domain/regions/outline.js';
import { countTilePacks, TILE_PACK_LIMIT } from '../../../../domain/regions/tilePacks.js';
import { Caption, Card, inLine, ProgressBar, space, Text } from '../../../components/index.js';
import { useCollection, useDevice, useText } from '../../../context/stores.js';
import { extentText } from './extentText.js';

const percentOfLimit = (areas) => Math.ceil((100 * countTilePacks(areas)) / TILE_PACK_LIMIT);

/** An area's size, with its roads, addresses and backup map once the server has cut them. */
function useSize(area) {
  const { least, likely, most } = useDevice().mapPacks.estimate(area);
  const cut = useCollection('mapData').find((one) => isSameExtent(one, area));
  const data = sumBy(mapData.files, (file) => cut?.[file]?.sizeBytes ?? 0);
  return { data, least: least + data, likely: likely + data, most: most + data };
}

function Figure({ label, value, tone }) {
  return (
    <View style={styles.figure}>
      <Caption>{label}</Caption>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

/** The size and the share of the limit in one line, which stays in view while the area is shaped. */
export function useBudgetLine(area) {
  const { t, format } = useText();
  const size = format.bytes(useSize(area).likely);
  return t('regions.editor.budget', { size, value: format.number(percentOfLimit([area])) });
}

/** An area's extent, estimated size and share of Mapbox's limit, alone and with `companions`. */
export function RegionBudget({ area, companions }) {
  const { t, format } = useText();
  const { data, least, most } = useSize(area);
  const share = (percent) => ({
    value: t('regions.editor.percent', { value: format.number(percent) }),
    tone: percent > 100 ? 'danger' : 'plain',
  });
  const alone = percentOfLimit([area]);
  return (
    <Card>
      <View style={styles.figures}>
        <Figure label={t('regions.editor.extent')} value={extentText(area.bbox, format)} />
        <Figure
          label={t('regions.editor.size')}
          value={`${format.bytes(least)} – ${format.bytes(most)}`}
        />
        <Figure
          label={t('regions.editor.data')}
          value={
            data > 0
              ? t('regions.editor.dataIncluded', { size: format.bytes(data) })
              : t('regions.editor.dataLater')
          }
        />
        <Figure label={t('regions.editor.share')} {...share(alone)} />
        <ProgressBar label={t('regions.editor.share')} value={alone / 100} />
        {companions.length > 0 && (
          <Figure
            label={t('regions.editor.shareTogether')}
            {...share(percentOfLimit([area, ...companions]))}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: space.md, paddingVertical: space.gap, gap: space.xs },
  figure: { ...inLine, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
