import sumBy from 'lodash/sumBy.js';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  LongList,
  Notice,
  Screen,
  space,
  SplitView,
  useLoaded,
  useNow,
} from '../../components/index.js';
import {
  useDevice,
  useHasRole,
  useLog,
  useOnline,
  useRegions,
  useText,
} from '../../context/stores.js';
import { ConflictNotice } from '../shared/ConflictNotice.js';
import { ReadyCard } from './ReadyCard.js';
import { RegionCard } from './RegionCard.js';
import { RegionsOverview } from './RegionsOverview.js';

function useStorageLine(usedBytes) {
  const { t, format } = useText();
  const device = useDevice();
  const log = useLog();
  const { value: freeBytes } = useLoaded(
    useCallback(
      () =>
        device.files
          .freeBytes()
          .catch((error) => void log.error('could not read free storage', error)),
      [device, log],
    ),
    { renewOn: `${usedBytes} ${useNow()}` },
  );
  const used = t('regions.used', { size: format.bytes(usedBytes) });
  return freeBytes === undefined
    ? used
    : `${used} · ${t('regions.free', { size: format.bytes(freeBytes) })}`;
}

function Heading() {
  const { t } = useText();
  const online = useOnline();
  return (
    <View style={styles.heading}>
      {!online && <Notice icon="cloud-offline" message={t('regions.offline')} />}
      <ConflictNotice among={['regions']} />
      <ReadyCard />
    </View>
  );
}

const renderRegion = ({ item }) => (
  <View style={styles.item}>
    <RegionCard {...item} />
  </View>
);

export function RegionsScreen({ navigation }) {
  const { t } = useText();
  const { loaded, list, downloads, usedBytes } = useRegions();
  const admin = useHasRole('admin');
  const dataBytes = sumBy(Object.values(downloads), (one) => (one.held ? one.dataBytes : 0));
  const bar = { title: t('regions.title'), subtitle: useStorageLine(usedBytes + dataBytes) };
  const add = {
    icon: 'add',
    label: t('regions.editor.new'),
    onPress: () => navigation.navigate('RegionEditor'),
  };

  if (!loaded) {
    return (
      <Screen {...bar}>
        <EmptyState busy title={t('regions.checking')} />
      </Screen>
    );
  }
  if (list.length === 0) {
    return (
      <Screen {...bar}>
        <EmptyState
          icon="map"
          title={t('regions.emptyTitle')}
          message={t(admin ? 'regions.emptyAdmin' : 'regions.emptyMember')}
        >
          {admin && <Button {...add} />}
        </EmptyState>
        <Heading />
      </Screen>
    );
  }
  return (
    <Screen
      {...bar}
      full
      scroll={false}
      actions={admin && <IconButton variant="dark" style={styles.add} {...add} />}
    >
      <SplitView detail={<RegionsOverview regions={list} />}>
        <LongList
          data={list.map((region) => ({ region, download: downloads[region.id] }))}
          keyExtractor={({ region }) => region.id}
          renderItem={renderRegion}
          ListHeaderComponent={Heading}
        />
      </SplitView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.gap, paddingBottom: space.md },
  item: { paddingBottom: space.gap },
  add: { marginRight: space.sm },
});
