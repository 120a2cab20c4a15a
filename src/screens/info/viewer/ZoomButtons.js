import { StyleSheet, View } from 'react-native';
import { Button, IconButton, space, target } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { zoomAbove, zoomBelow } from './zoom.js';

const OTHER_FIT = { page: 'width', width: 'page' };
const FIT_ICONS = { page: 'scan-outline', width: 'swap-horizontal' };

export function ZoomButtons({ upright, viewing }) {
  const { loaded, zoom, minZoom, maxZoom, fit, zoomTo, reopen } = viewing;
  const { t } = useText();
  const percent = Math.round(zoom * 100);
  const look = { variant: 'secondary', size: target.main, style: styles.button };
  return (
    <View style={upright ? styles.column : styles.row}>
      <IconButton
        {...look}
        repeats
        icon="remove"
        label={t('viewer.zoomOut')}
        disabled={!loaded || percent <= Math.round(minZoom * 100)}
        onPress={() => zoomTo(zoomBelow(zoom, minZoom))}
      />
      <Button
        variant="secondary"
        style={styles.button}
        label={t('viewer.percent', { percent })}
        aria-label={t('viewer.resetZoom', { percent })}
        disabled={!loaded}
        onPress={() => zoomTo(1)}
      />
      <IconButton
        {...look}
        repeats
        icon="add"
        label={t('viewer.zoomIn')}
        disabled={!loaded || percent >= maxZoom * 100}
        onPress={() => zoomTo(zoomAbove(zoom, maxZoom))}
      />
      <IconButton
        {...look}
        icon={FIT_ICONS[OTHER_FIT[fit]]}
        label={t(`viewer.fit.${OTHER_FIT[fit]}`)}
        disabled={!loaded}
        onPress={() => reopen({ fit: OTHER_FIT[fit] })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexBasis: 300, maxWidth: 420, flexDirection: 'row', gap: space.sm },
  column: { width: 92, padding: space.sm, paddingTop: 0, gap: space.sm },
  button: { flex: 1, width: 'auto', paddingHorizontal: 0, paddingVertical: 0 },
});
