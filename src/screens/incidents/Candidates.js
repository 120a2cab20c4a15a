import { useCallback, useEffect } from 'react';
import { isPlaced, locationOf } from '../../../domain/situation/incident.js';
import { Caption, Card, Notice, useDialogs, useLoaded } from '../../components/index.js';
import {
  useHasRole,
  useSearchActions,
  useSearchIndex,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { placeOfResult } from '../../services/search/results.js';
import { ResultRow } from '../shared/places/ResultRow.js';
import { useChangeIncident } from './useChangeIncident.js';

/** The places that an incident's address may mean, from the device's own data. */
function useCandidates(address) {
  const { placeText, keepReady } = useSearchActions();
  const regions = useSearchIndex(({ books }) => books.length);
  useEffect(() => keepReady(), [keepReady]);
  const find = useCallback(async () => {
    const { place, candidates = [] } = address ? await placeText(address) : {};
    return place ? [place] : candidates;
  }, [placeText, address]);
  const { value: found = [], done } = useLoaded(find, { renewOn: regions });
  return { found, done, lacksAddresses: done && Boolean(address) && regions === 0 };
}

/** For an incident that needs its place. Anyone can drive to a candidate, and a commander confirms one. */
export function Candidates({ incident }) {
  const { t } = useText();
  const { origin } = useSearchActions();
  const { openTool } = useToolActions();
  const dialogs = useDialogs();
  const change = useChangeIncident(incident);
  const canCommand = useHasRole('commander');
  const { found, done, lacksAddresses } = useCandidates(incident.address);

  async function take(result) {
    const place = placeOfResult(result, t);
    const options = [
      { value: 'drive', icon: 'navigate', label: t('place.navigate') },
      { value: 'confirm', icon: 'checkmark', label: t('candidates.confirm') },
    ];
    const title = result.label ?? place.title;
    const choice = canCommand ? await dialogs.choose({ title, options }) : 'drive';
    if (choice === 'confirm') await change(locationOf(place, incident));
    if (choice === 'drive')
      openTool('navigate', { to: { ...place, incidentId: incident.id, candidate: true } });
  }

  const any = found.length > 0;
  return (
    <>
      {isPlaced(incident) && <Notice message={t('incident.inDoubtHint')} />}
      {any && (
        <Card
          role="group"
          aria-label={t('candidates.title')}
          title={t('candidates.title')}
          icon="help-circle"
        >
          {found.map((result, nth) => (
            <ResultRow key={nth} result={result} origin={origin()} onPress={() => take(result)} />
          ))}
        </Card>
      )}
      {!done && <Caption>{t('candidates.searching')}</Caption>}
      {done && !any && !isPlaced(incident) && <Notice message={t('incident.unplacedHint')} />}
      {lacksAddresses && <Caption>{t('candidates.noData')}</Caption>}
    </>
  );
}
