import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { LIST_FORMATS } from '../../../../domain/lists/exportList.js';
import { filterByWords } from '../../../../domain/text.js';
import {
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  Loading,
  Row,
  RowList,
  Screen,
  SearchField,
  useDialogs,
} from '../../../components/index.js';
import { useDevice, useRecords, useText } from '../../../context/stores.js';
import { KIND_OF, recordLook, recordPlace } from '../../../services/map/place.js';
import { shareAsFile } from '../../../services/storage/scratch.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';
import { PlaceIcon } from '../../shared/places/PlaceIcon.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { useListImport } from '../../shared/useListImport.js';
import { UndoImport } from './UndoImport.js';

const ICONS = { objects: 'business', hydrants: 'water' };

const labelOf = ({ name = '', ref = '', address = '' }) =>
  `${name} ${ref} ${address}`.toLowerCase();

/** Objects by name; hydrants with the defect ones first, since those are what an admin looks for. */
function listed(collection, places, query) {
  const found = filterByWords(places, query, labelOf);
  if (collection === 'hydrants') return partition(found, { status: 'defect' }).flat();
  return sortBy(found, labelOf);
}

function PlaceRow({ kind, record }) {
  const text = useText();
  const showOnMap = useShowOnMap();
  const place = recordPlace(kind, record, text.t);
  const { picture, facts } = recordLook(kind, record, text);
  return (
    <Row
      leading={<PlaceIcon name={picture} />}
      title={place.title}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() => showOnMap('place', { place })}
    >
      {record.syncState === 'local' && <SyncTag record={record} />}
    </Row>
  );
}

export function PlaceListScreen({ route }) {
  const { collection } = route.params;
  const { t, format } = useText();
  const device = useDevice();
  const dialogs = useDialogs();
  const showOnMap = useShowOnMap();
  const importList = useListImport();
  const places = useRecords((records) => records[collection]);
  const loaded = useRecords((records) => records.loaded[collection]);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const rows = useMemo(() => listed(collection, places, query), [collection, places, query]);
  const words = (key, values) => t(`placeList.${collection}.${key}`, values);

  const pickList = () =>
    dialogs.attempt(async () => {
      const [file] = await device.picker.pick({ multiple: false });
      if (file) await importList(file, collection);
    });

  async function exportList() {
    const options = Object.entries(LIST_FORMATS).map(([value, { label }]) => ({
      value,
      label,
      hint: t(`placeList.formatHint.${value}`),
    }));
    const chosen = await dialogs.choose({ title: t('placeList.export'), options });
    if (!chosen) return;
    const { write, mime } = LIST_FORMATS[chosen];
    const about = { mime, title: words('title') };
    await dialogs.attempt(() =>
      shareAsFile(device, `${collection}.${chosen}`, write(collection, places), about),
    );
  }

  const count = places.length;
  return (
    <Screen
      scroll={false}
      title={words('title')}
      subtitle={count > 0 && words('count', { count, number: format.number(count) })}
      actions={
        <>
          <UndoImport collection={collection} />
          {count > 0 && (
            <IconButton icon="share-outline" label={t('placeList.export')} onPress={exportList} />
          )}
        </>
      }
      header={
        count > 0 && <SearchField label={words('search')} value={typed} onChangeText={setTyped} />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="add"
            label={t('placeList.add')}
            onPress={() => showOnMap('editPlace', { collection })}
          />
          <Button icon="download-outline" label={t('placeList.import')} onPress={pickList} />
        </ButtonRow>
      }
    >
      {!loaded && <Loading />}
      {loaded && !count && (
        <EmptyState icon={ICONS[collection]} title={words('empty')} message={words('emptyHint')} />
      )}
      {count > 0 && !rows.length && <EmptyState icon="search" title={t('placeList.noMatch')} />}
      {rows.length > 0 && (
        <RowList
          data={rows}
          renderRow={(item) => <PlaceRow kind={KIND_OF[collection]} record={item} />}
        />
      )}
    </Screen>
  );
}
