import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { tallyOf } from '../../../../domain/board/board.js';
import { IconButton, layouts, Scroller, Sheet } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import {
  useBoard,
  useHasRole,
  useIncident,
  useRecord,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { unitsAt } from '../../../stores/incidents/board.js';
import { useToolShown } from '../../shared/map/toolHooks.js';
import { LogList } from '../detail/IncidentLog.js';
import { NoteField } from '../detail/NoteField.js';
import { useUnread, withUnread } from '../UnreadBadge.js';
import { useShowIncident } from '../useShowIncident.js';
import { AlertUnits } from './AlertUnits.js';
import { AddUnitsButton, Board } from './Board.js';

/** With `full`, it takes all the height that its sheet can give, whatever it holds. */
function Body({ full, children }) {
  const { height } = useWindowDimensions();
  return <View style={[layouts.shrink, full && { height }]}>{children}</View>;
}

function UnitsSheet({ incidentId, onSwitch, ...sheet }) {
  const { t } = useText();
  const canCommand = useHasRole('commander');
  const { wide } = useAppearance();
  const unread = useUnread(incidentId);
  const [wantsToAdd, setAdding] = useState(false);
  const adding = wantsToAdd && canCommand;
  const { units, people, atLeast } = tallyOf(useBoard((board) => unitsAt(board, incidentId)));
  const strength = `${atLeast ? '≥ ' : ''}${t('unit.people', { count: people })}`;
  const log = withUnread(t('incident.log'), unread, t);
  return (
    <Sheet
      {...sheet}
      title={t(adding ? 'board.add' : 'board.title')}
      subtitle={sheet.subtitle || (!adding && units > 0 && t('board.tally', { units, strength }))}
      actions={!adding && <IconButton icon="reader" label={log} onPress={onSwitch} />}
      footer={canCommand && <AddUnitsButton adding={adding} onChange={setAdding} />}
    >
      <Body full={wide}>
        <Scroller key={adding} contentContainerStyle={layouts.stack}>
          {adding ? (
            <AlertUnits incidentId={incidentId} onDone={() => setAdding(false)} />
          ) : (
            <Board incidentId={incidentId} />
          )}
        </Scroller>
      </Body>
    </Sheet>
  );
}

function LogSheet({ incidentId, writing, onSwitch, ...sheet }) {
  const { t } = useText();
  const canCommand = useHasRole('commander');
  return (
    <Sheet
      {...sheet}
      title={t('incident.log')}
      actions={<IconButton icon="people" label={t('board.title')} onPress={onSwitch} />}
      footer={canCommand && <NoteField incidentId={incidentId} autoFocus={writing} />}
    >
      <Body full>
        <LogList incidentId={incidentId} />
      </Body>
    </Sheet>
  );
}

/** The units or the log of `incidentId`, or of the active incident, with the live map in view. */
export function BoardTool({ incidentId, ...first }) {
  const { closeTool } = useToolActions();
  const activeId = useIncident(({ active }) => active?.id);
  const { id, title, lat, lon } = useRecord('incidents', incidentId ?? activeId) ?? {};
  const shown = useToolShown();
  const showIncident = useShowIncident();
  const [{ part, writing }, setShown] = useState(first);
  useEffect(() => showIncident({ lat, lon }), [showIncident, lat, lon]);
  useEffect(() => {
    if (!id && shown) closeTool();
  }, [id, shown, closeTool]);
  if (!id) return null;

  const sheet = {
    incidentId: id,
    subtitle: id !== activeId && title,
    broad: true,
    roomy: true,
    scroll: false,
    onClose: closeTool,
  };
  return part === 'log' ? (
    <LogSheet {...sheet} writing={writing} onSwitch={() => setShown({ part: 'units' })} />
  ) : (
    <UnitsSheet {...sheet} onSwitch={() => setShown({ part: 'log' })} />
  );
}
