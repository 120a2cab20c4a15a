import sortBy from 'lodash/sortBy.js';
import { useCallback, useMemo, useState } from 'react';
import { isLayer } from '../../../../domain/library/fileTypes.js';
import { checkLayerSize, readLayer } from '../../../../domain/library/layer.js';
import { bboxAround } from '../../../../domain/regions/outline.js';
import {
  EmptyState,
  layouts,
  Loading,
  Row,
  RowList,
  Screen,
  useBackButton,
  useLoaded,
} from '../../../components/index.js';
import { useDevice, useDocumentFiles, useText } from '../../../context/stores.js';
import { areasIn } from '../../../services/regions/layerAreas.js';
import { FolderLine } from '../../shared/documents/FolderLine.js';
import { AreaList } from './AreaList.js';
import { extentText } from './extentText.js';

async function readAreas(files, path) {
  checkLayerSize(await files.size(path));
  return areasIn((await readLayer(await files.read(path))).features);
}

function rowsOf(areas, layerTitle, { t, format }) {
  function rowOf(id, title, { name = layerTitle, polygons }) {
    const outline = { type: 'MultiPolygon', coordinates: polygons };
    const subtitle = extentText(bboxAround({ outline, marginM: 0 }), format);
    return { id, title, subtitle, name, outline };
  }
  const rows = areas.map((area, at) =>
    rowOf(String(at), area.name ?? t('regions.pick.unnamed', { number: at + 1 }), area),
  );
  if (areas.length < 2) return rows;
  const together = { polygons: areas.flatMap(({ polygons }) => polygons) };
  return [rowOf('all', t('regions.pick.allAreas'), together), ...rows];
}

function LayerAreas({ layer: { path, document }, onPick }) {
  const { t, format } = useText();
  const { files } = useDevice();
  const { value, error } = useLoaded(useCallback(() => readAreas(files, path), [files, path]));
  const areas = useMemo(
    () => value && rowsOf(value, document.title, { t, format }),
    [value, document.title, t, format],
  );
  if (error) {
    const words = { title: t('common.failed'), message: format.error(error) };
    return <EmptyState icon="alert-circle" tone="danger" {...words} />;
  }
  if (!areas) return <Loading />;
  if (areas.length === 0) {
    const words = { title: t('regions.pick.noAreas'), message: t('regions.pick.noAreasHint') };
    return <EmptyState icon="layers" {...words} />;
  }
  return <AreaList areas={areas} label={t('regions.pick.area')} onChoose={onPick} />;
}

/** Picks an area from one of the information center's map layers. */
export function PickFromLayer({ onPick, onBack }) {
  const { t, format } = useText();
  const copies = useDocumentFiles((files) => files.copies);
  const [layer, setLayer] = useState(null);
  const toLayers = () => setLayer(null);
  useBackButton(Boolean(layer), toLayers);

  if (layer) {
    return (
      <Screen scroll={false} title={layer.document.title} onBack={toLayers}>
        <LayerAreas layer={layer} onPick={onPick} />
      </Screen>
    );
  }
  const layers = sortBy(
    [...copies.values()].filter(({ mime }) => isLayer(mime)),
    'document.title',
  );
  return (
    <Screen scroll={false} title={t('regions.pick.fromLayer')} onBack={onBack}>
      {layers.length === 0 ? (
        <EmptyState
          icon="layers"
          title={t('regions.pick.noLayers')}
          message={t('regions.pick.noLayersHint')}
        />
      ) : (
        <RowList
          data={layers}
          contentContainerStyle={layouts.listEnd}
          renderRow={(one) => (
            <Row
              icon="layers"
              title={one.document.title}
              subtitle={format.bytes(one.document.sizeBytes)}
              onPress={() => setLayer(one)}
            >
              <FolderLine folder={one.document.folder} />
            </Row>
          )}
        />
      )}
    </Screen>
  );
}
