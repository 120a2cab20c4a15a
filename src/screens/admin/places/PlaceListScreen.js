import partition from 'lodash/partition.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { LIST_FORMATS } from '../../../../domain/lists/exportList.js';
import { filterByWords, sortByName } from '../../../../domain/text.js';
import {
  Button,
  ButtonRow,
  Choice,
  EmptyState,
  IconButton,
  layouts,
  Loading,
  Row,
  RowList,
  Screen,
  SearchField,
  SplitView,
  useDialogs,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useDevice, useRecords, useText } from '../../../context/stores.js';
import { KIND_OF, recordLook, recordPlace } from '../../../services/map/place.js';
import { shareAsFile } from '../../../services/storage/scratch.js';
import { PlaceIcon } from '../../shared/places/PlaceIcon.js';
import { useReportMarker } from '../../shared/reports/useReporting.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { useListImport } from '../../shared/useListImport.js';
import { UndoImport } from './UndoImport.js';
import { PlaceListMap } from './PlaceListMap.js';
import { useVisitMap } from './useVisitMap.js';

// Nobody scrolls through more, and sorting them would stall a phone. A search narrows them down.
const MOST_SORTED = 20_000;
const ICONS = { objects: 'business', hydrants: 'water' };

const labelOf = ({ name = '', ref = '', address = '' }) =>
  `${name} ${ref} ${address}`.toLowerCase();

/** By name, with defect hydrants first, since those are what an admin looks for. */
function listed(collection, places, query) {
  const found = filterByWords(places, query, labelOf);
  const sorted = found.length > MOST_SORTED ? found : sortByName(found, labelOf);
  return collection === 'hydrants' ? partition(sorted, { status: 'defect' }).flat() : sorted;
}

/** A link to a deleted document is no plan. */
function useWithoutPlan(objects) {
  const documents = useRecords((records) => objects && records.documents);
  return useMemo(() => {
    if (!objects) return null;
    const live = new Set(documents.map(({ id }) => id));
    return objects.filter(({ documentIds }) => !documentIds?.some((id) => live.has(id)));
  }, [objects, documents]);
}

function PlaceRow({ collection, record, selected, onChoose, showOnMap }) {
  const text = useText();
  const kind = KIND_OF[collection];
  const place = recordPlace(kind, record, text.t);
  const mark = useReportMarker();
  const { picture, facts } = recordLook(kind, mark(record), text);
  return (
    <Row
      leading={<PlaceIcon name={picture} />}
      title={place.title}
      subtitle={facts.filter(Boolean).join(' · ')}
      selected={selected}
      onPress={() => (onChoose ? onChoose(record.id) : showOnMap('place', { place }))}
      action={
        !onChoose && (
          <IconButton
            icon="create-outline"
            tone="muted"
            label={text.t('planLinks.editPlace', { name: place.title })}
            onPress={() => showOnMap('editPlace', { collection, id: record.id })}
          />
        )
      }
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
  const importList = useListImport();
  const places = useRecords((records) => records[collection]);
  const loaded = useRecords((records) => records.loaded[collection]);
  const complete = useRecords((records) => records.complete);
  const [typed, setTyped] = useState(route.params.typed ?? '');
  const [filter, setFilter] = useState(route.params.filter ?? 'all');
  const showOnMap = useVisitMap({ collection, typed, filter });
  const withoutPlan = useWithoutPlan(collection === 'objects' && places);
  const filtered = (filter === 'withoutPlan' && withoutPlan) || places;
  const [chosenId, setChosenId] = useState(null);
  const { tablet } = useAppearance();
  const query = useDeferredValue(typed);
  const rows = useMemo(() => listed(collection, filtered, query), [collection, filtered, query]);
  const words = (key, values) => t(`placeList.${collection}.${key}`, values);

  const pickList = () =>
    dialogs.attempt(async () => {
      const [file] = await device.picker.pick({ multiple: false });
      if (file) await importList(file, collection);
    });

  async function exportList() {
    const title = t('placeList.export');
    if (!complete) return dialogs.inform({ title, message: t('placeList.incomplete') });
    const options = Object.entries(LIST_FORMATS).map(([value, { label }]) => ({
      value,
      label,
      hint: t(`placeList.formatHint.${value}`),
    }));
    const chosen = await dialogs.choose({ title, options });
    if (!chosen) return;
    const { write, mime } = LIST_FORMATS[chosen];
    const about = { mime, title: words('title') };
    await dialogs.attempt(() =>
      shareAsFile(device, `${collection}.${chosen}`, write(collection, places), about),
    );
  }

  const count = places.length;
  const withMap = tablet && count > 0;
  const list = (
    <View style={layouts.pane}>
      {count > 0 && <SearchField label={words('search')} value={typed} onChangeText={setTyped} />}
      {count > 0 && withoutPlan && (
        <Choice
          hideLabel
          label={t('planLinks.filter')}
          value={filter}
          onChange={setFilter}
          options={['all', 'withoutPlan'].map((value) => ({
            value,
            label: t(`planLinks.${value}`, { number: format.number(withoutPlan.length) }),
          }))}
        />
      )}
      <View style={layouts.fill}>
        {!loaded && <Loading />}
        {loaded && !count && (
          <EmptyState
            icon={ICONS[collection]}
            title={words('empty')}
            message={words('emptyHint')}
          />
        )}
        {count > 0 && !rows.length && <EmptyState icon="search" title={t('placeList.noMatch')} />}
        {rows.length > 0 && (
          <RowList
            data={rows}
            renderRow={(item) => (
              <PlaceRow
                collection={collection}
                showOnMap={showOnMap}
                record={item}
                selected={withMap && item.id === chosenId}
                onChoose={withMap && setChosenId}
              />
            )}
          />
        )}
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="add"
          label={t('placeList.add')}
          onPress={() => showOnMap('editPlace', { collection })}
        />
        <Button icon="document-attach-outline" label={t('placeList.import')} onPress={pickList} />
      </ButtonRow>
    </View>
  );
  const map = withMap && (
    <PlaceListMap
      collection={collection}
      places={query && rows.length ? rows : places}
      chosen={rows.find(({ id }) => id === chosenId)}
      showOnMap={showOnMap}
    />
  );
  return (
    <Screen
      scroll={false}
      full={withMap}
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
    >
      {map ? <SplitView detail={map}>{list}</SplitView> : list}
    </Screen>
  );
}
