import { useEffect } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  Loading,
  Notice,
  Row,
  Sheet,
  Text,
} from '../../components/index.js';
import {
  useCameraActions,
  useDocumentLayerActions,
  useDocumentLayers,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { factsOf, nameOfFeature } from '../../services/library/documentLayer.js';
import { useDocument } from '../shared/documents/useDocuments.js';
import { NotOnDevice } from './NotOnDevice.js';
import { useNeededCopy } from './useNeededCopy.js';

const MOST_FACTS = 50;

function Facts({ properties }) {
  const { t } = useText();
  const name = nameOfFeature(properties);
  const facts = factsOf(properties).filter(([, value]) => value !== name);
  if (facts.length === 0) return <Text tone="muted">{t('info.layer.noFacts')}</Text>;
  return (
    <Card>
      {facts.slice(0, MOST_FACTS).map(([key, value]) => (
        <Row key={key} title={key}>
          <Text>{value}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** Puts the GeoJSON document `id` on the map, or tells of its feature number `index`. */
export function LayerSheet({ id, index }) {
  const { t, format } = useText();
  const { fit } = useCameraActions();
  const { closeTool } = useToolActions();
  const document = useDocument(id);
  const { absent } = useNeededCopy(document);
  const { setShown } = useDocumentLayerActions();
  const { features, bbox, problem } = useDocumentLayers((state) => state.layers[id]) ?? {};
  const properties = features?.[index]?.properties;

  useEffect(() => setShown(id, true), [id, setShown]);
  useEffect(() => {
    if (bbox && index === undefined) fit(bbox);
  }, [bbox, index, fit]);

  const hide = () => {
    setShown(id, false);
    closeTool();
  };
  if (!document) return <Sheet title={t('viewer.gone')} onClose={hide} />;
  const name = properties && nameOfFeature(properties);
  const count =
    features &&
    t('info.layer.features', { count: features.length, number: format.number(features.length) });
  return (
    <Sheet
      title={name ?? document.title}
      subtitle={name ? document.title : count}
      onClose={problem ? hide : closeTool}
      footer={
        features && (
          <ButtonRow>
            <Button variant="secondary" label={t('info.layer.hide')} onPress={hide} />
            <Button label={t('info.layer.keep')} onPress={() => closeTool()} />
          </ButtonRow>
        )
      }
    >
      {absent && <NotOnDevice document={document} />}
      {problem && <Notice tone="danger" message={format.error(problem)} />}
      {!absent && !problem && !features && <Loading />}
      {properties && <Facts properties={properties} />}
      {features && !properties && <Text tone="muted">{t('info.layer.hint')}</Text>}
    </Sheet>
  );
}
