import { StyleSheet, View } from 'react-native';
import { isLayer, typeOf } from '../../../../domain/library/fileTypes.js';
import { centered, colors, Icon, radius, Row } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { ProblemTags } from '../reports/Reports.js';
import { DocumentState } from './DocumentState.js';
import { FolderLine } from './FolderLine.js';
import { PagePreview } from './PagePreview.js';
import { SpotPreview } from './SpotPreview.js';
import { useCopy } from './useDocuments.js';

const ICONS = { pdf: 'document-text', png: 'image', jpg: 'image', layer: 'map' };

/** A document as a row of a card. `detail` replaces its size, and a hit's `spot` its preview. */
export function DocumentRow({ document, detail, spot, inItsFolder, children, ...props }) {
  const { t, format } = useText();
  const copy = useCopy(document.id);
  const type = isLayer(document.mime) ? 'layer' : typeOf(document.mime);
  const pages = type === 'pdf' && document.pageCount;
  const facts = [
    t(`info.type.${type}`),
    pages && t('info.pages', { count: pages }),
    detail ?? format.bytes(document.sizeBytes),
  ];
  const onDevice = Boolean(copy?.path) && !copy.outdated;
  const tile = (
    <View>
      {spot && copy?.previewPath ? (
        <SpotPreview path={copy.previewPath} spot={spot} size={60} />
      ) : (
        <PagePreview path={copy?.previewPath} style={styles.tile}>
          <Icon name={document.reading === 'locked' ? 'lock-closed' : ICONS[type]} />
        </PagePreview>
      )}
      {onDevice && (
        <View style={styles.badge}>
          <Icon name="checkmark-circle" size={18} tone="ready" />
        </View>
      )}
    </View>
  );
  return (
    <Row
      leading={tile}
      title={document.title}
      wholeTitle
      subtitle={facts.filter(Boolean).join(' · ')}
      {...props}
    >
      {!inItsFolder && <FolderLine folder={document.folder} />}
      {children}
      <ProblemTags id={document.id} />
      <DocumentState document={document} copy={copy} />
      {onDevice && <View role="img" aria-label={t('info.state.onDevice')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: 46, height: 46, borderRadius: radius.tile },
  badge: {
    ...centered,
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
