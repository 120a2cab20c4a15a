import { useCallback, useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIME } from '../../../../domain/library/fileTypes.js';
import { colors, useLoaded } from '../../../components/index.js';
import { useDevice, useText } from '../../../context/stores.js';
import { PictureView } from './PictureView.js';
import { Unopened } from './Unopened.js';

export function PageArea({ path, reducedPath = path, mime, viewing, finding, onDamaged }) {
  const { t } = useText();
  const { files, PdfView } = useDevice();
  const { preparing, ringedPath, stops, current, dropRings } = finding;
  const shownPath = !preparing && (ringedPath ?? reducedPath);
  const { value: uri, error } = useLoaded(
    useCallback(() => shownPath && files.uri(shownPath), [files, shownPath]),
  );
  const problem = error ?? viewing.problem;
  const FileView = mime === MIME.pdf ? PdfView : PictureView;
  // A view that refuses the ringed copy gets the plan itself.
  const marks = mime === MIME.pdf ? ringedPath && { onError: dropRings } : { stops, current };

  const checkFile = useEffectEvent(() => onDamaged?.());
  useEffect(() => {
    if (problem && problem.code !== 'document_locked') checkFile();
  }, [problem]);

  if (problem) return <Unopened problem={problem} viewing={viewing} />;
  return (
    <View style={styles.area} onLayout={viewing.measure}>
      {uri && <FileView key={[uri, viewing.attempt]} uri={uri} {...viewing.viewProps} {...marks} />}
      {!viewing.loaded && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.cream} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surface },
});
