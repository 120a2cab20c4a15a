import { Card, Row } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { FolderLine } from './FolderLine.js';
import { SpotPreview } from './SpotPreview.js';
import { useDetectors } from './useDetectors.js';
import { useCopy, useDocuments } from './useDocuments.js';
import { useOpenDocument } from './useOpenDocument.js';

function DetectorRow({ query, document, spot }) {
  const { t } = useText();
  const open = useOpenDocument();
  const copy = useCopy(document.id);
  return (
    <Row
      leading={<SpotPreview path={copy?.previewPath} spot={spot} size={46} />}
      title={t('viewer.detector', { name: query })}
      subtitle={document.title}
      onPress={() => open(document, { page: spot.page, query })}
    >
      <FolderLine folder={document.folder} />
    </Row>
  );
}

/** The detectors that an incident names. Each opens ringed on its plan. */
export function DetectorCard({ incident, documentIds }) {
  const detectors = useDetectors(incident, useDocuments(documentIds));
  if (detectors.length === 0) return null;
  return (
    <Card>
      {detectors.map((detector) => (
        <DetectorRow key={[detector.query, detector.document.id]} {...detector} />
      ))}
    </Card>
  );
}
