import { isLayer } from '../../../domain/library/fileTypes.js';
import { nameOf } from '../../../domain/library/paths.js';
import { sortByName } from '../../../domain/text.js';
import { ToggleRow } from '../../components/index.js';
import {
  useCollection,
  useDocumentLayerActions,
  useDocumentLayers,
  useText,
} from '../../context/stores.js';
import { useCopy } from '../shared/documents/useDocuments.js';

function LayerRow({ document: { id, title, folder, uploadedAt } }) {
  const { t, format } = useText();
  const shown = useDocumentLayers((state) => state.shownIds.includes(id));
  const problem = useDocumentLayers((state) => state.layers[id]?.problem);
  const { setShown } = useDocumentLayerActions();
  const state = useCopy(id)?.path
    ? t('info.fileOf', { date: format.date(uploadedAt) })
    : t('info.state.missing');
  return (
    <ToggleRow
      icon="map"
      title={title}
      subtitle={
        problem ? format.error(problem) : [nameOf(folder), state].filter(Boolean).join(' · ')
      }
      value={shown}
      onChange={(on) => setShown(id, on)}
    />
  );
}

/** A switch for each GeoJSON document, as rows of the Layers sheet. */
export function DocumentLayerRows() {
  const documents = useCollection('documents');
  const layers = documents.filter(({ mime }) => isLayer(mime));
  return sortByName(layers, ({ title }) => title).map((document) => (
    <LayerRow key={document.id} document={document} />
  ));
}
