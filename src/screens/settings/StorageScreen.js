import { useIsFocused } from '@react-navigation/native';
import sum from 'lodash/sum.js';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  ProgressBar,
  Row,
  Screen,
  space,
  useLoaded,
} from '../../components/index.js';
import { useDevice, useRegions, useText } from '../../context/stores.js';

const PARTS = {
  maps: { icon: 'map-outline', screen: 'Regions' },
  documents: { icon: 'documents-outline', screen: 'Info' },
  roads: { icon: 'trail-sign-outline', screen: 'Regions' },
  records: { icon: 'water-outline' },
  other: { icon: 'rainy-outline' },
};

const FOLDERS = {
  documents: ['library', 'parts/library', 'library-index'],
  roads: ['mapData', 'parts/mapData'],
  records: ['records'],
};

async function measureStorage(files) {
  const parts = {};
  for (const [name, folders] of Object.entries(FOLDERS))
    parts[name] = sum(await Promise.all(folders.map((folder) => files.usedBytes(folder))));
  parts.other = Math.max(0, (await files.usedBytes('')) - sum(Object.values(parts)));
  return { parts, free: await files.freeBytes() };
}

export function StorageScreen({ navigation }) {
  const { t, format } = useText();
  const device = useDevice();
  const maps = useRegions((regions) => regions.usedBytes);
  const focused = useIsFocused();
  const measure = useCallback(() => measureStorage(device.files), [device]);
  const { value: usage, error, reload } = useLoaded(focused && measure, { keepLast: true });

  const title = t('settings.storage.title');
  if (error || !usage) {
    return (
      <Screen title={title}>
        <EmptyState
          busy={!error}
          icon="alert-circle-outline"
          title={error ? format.error(error) : t('common.loading')}
        >
          {error && <Button variant="secondary" label={t('common.retry')} onPress={reload} />}
        </EmptyState>
      </Screen>
    );
  }
  const bytes = { maps, ...usage.parts };
  const total = sum(Object.values(bytes));
  return (
    <Screen
      title={title}
      subtitle={t('settings.storage.total', {
        used: format.bytes(total),
        free: format.bytes(usage.free),
      })}
    >
      <Card>
        {Object.entries(PARTS).map(([name, { icon, screen }]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.storage.${name}`)}
            subtitle={format.bytes(bytes[name])}
            onPress={screen && (() => navigation.navigate(screen))}
          >
            <ProgressBar
              value={bytes[name] / total}
              label={t(`settings.storage.${name}`)}
              style={[styles.share, !screen && styles.level]}
            />
          </Row>
        ))}
      </Card>
      <Caption>{t('settings.storage.hint')}</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  share: { marginVertical: space.xs },
  // Leaves a chevron's width free, so that all bars have the same length.
  level: { marginRight: space.xl },
});
