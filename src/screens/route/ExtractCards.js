import { Card, Notice, Row, Tag } from '../../components/index.js';
import { useCollection, useRegions, useText } from '../../context/stores.js';

const STATES = {
  ready: { tone: 'ready', icon: 'checkmark-circle' },
  cutting: { tone: 'muted', icon: 'hourglass' },
  outside: { tone: 'warning', icon: 'warning' },
};

/** The extract that is in service, and what each region got from it. */
export function ExtractCards({ extract }) {
  const { t, format } = useText();
  const regions = useRegions(({ list }) => list);
  const cuts = useCollection('mapData');
  const contentsOf = ({ roadKm, addressCount }) =>
    t('mapData.contents', {
      roads: format.distance(roadKm * 1000),
      count: addressCount,
      addresses: format.number(addressCount),
    });

  return (
    <>
      {extract.outdated && <Notice message={t('ownMap.outdated')} />}
      <Card title={t('mapData.inService')}>
        <Row
          icon="map"
          title={extract.filename}
          subtitle={`${contentsOf(extract)}\n${format.bytes(extract.sizeBytes)} · ${format.dateTime(extract.loadedAt)}`}
        />
      </Card>
      <Card title={t('mapData.regions')}>
        {regions.length === 0 && (
          <Row icon="crop" title={t('mapData.noRegions')} subtitle={t('mapData.noRegionsHint')} />
        )}
        {regions.map(({ id, name }) => {
          const cut = cuts.find((one) => one.id === id);
          const state = cut ? (cut.roadKm > 0 ? 'ready' : 'outside') : 'cutting';
          return (
            <Row
              key={id}
              title={name}
              wholeTitle
              subtitle={state === 'outside' ? t('mapData.outsideHint') : cut && contentsOf(cut)}
              trailing={<Tag {...STATES[state]} label={t(`mapData.state.${state}`)} />}
            >
              {state === 'ready' && cut.partlyOutside && (
                <Notice message={t('regions.partlyOutside')} />
              )}
            </Row>
          );
        })}
      </Card>
    </>
  );
}
