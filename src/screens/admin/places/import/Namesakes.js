import { nameOf } from '../../../../../domain/collections.js';
import { distanceM } from '../../../../../domain/geo.js';
import { FURTHEST_MOVE_M } from '../../../../../domain/lists/matchList.js';
import { Button, ButtonRow, Card, Notice, Row, useDialogs } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';

const MOST_ROWS = 20;

export const isUndecided = ({ isMoved }) => isMoved === undefined;

/** Asks whether rows with the name or number of a distant place are that place, or new ones. */
export function Namesakes({ list: { collection, effect, decide } }) {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const count = effect.distant.filter(isUndecided).length;
  const about = { count, number: format.number(count), distance: format.distance(FURTHEST_MOVE_M) };
  const answerOf = (moves) => t(moves ? 'lists.namesakes.move' : 'lists.namesakes.add');

  function rowOf({ place, values, isMoved }) {
    const title = nameOf(collection, place, { t });
    const away = t('lists.namesakes.away', { distance: format.distance(distanceM(place, values)) });
    async function ask() {
      const addresses = [place.address, values.address].filter(Boolean).join(' → ');
      const options = [false, true].map((value) => ({ value, label: answerOf(value) }));
      const message = `${away}\n${addresses}`.trim();
      const moves = await dialogs.choose({ title, message, options, value: isMoved });
      if (moves !== null) await decide({ moves: { [place.id]: moves } });
    }
    const subtitle = isMoved === undefined ? away : `${away} · ${answerOf(isMoved)}`;
    return (
      <Row key={place.id} icon="git-compare" title={title} subtitle={subtitle} onPress={ask} />
    );
  }

  return (
    <>
      {count > 0 && (
        <Notice message={t('lists.namesakes.question', about)}>
          <ButtonRow>
            <Button label={answerOf(false)} onPress={() => decide({ moves: { all: false } })} />
            <Button
              variant="dark"
              label={t('lists.namesakes.moveAll', about)}
              onPress={() => decide({ moves: { all: true } })}
            />
          </ButtonRow>
        </Notice>
      )}
      <Card title={t('lists.namesakes.title')}>
        {effect.distant.slice(0, MOST_ROWS).map(rowOf)}
      </Card>
    </>
  );
}
