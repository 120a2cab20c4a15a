import { isPlaced, openAmong } from '../../../domain/situation/incident.js';
import { untilAborted } from '../../services/lifetime.js';
import { incidentPlace } from '../../services/map/place.js';
import { courseOf } from '../../services/map/positionLayer.js';
import { createAnnouncer } from '../../services/route/announcer.js';
import { hazardsAlong } from '../../services/route/hazardsOnRoute.js';
import { createJourney } from '../../services/route/journey.js';
import { planRoute } from '../../services/route/planRoute.js';
import { createStore, onChange, onReconnect } from '../store.js';

const IDLE = {
  status: 'idle',
  to: null,
  toIncident: false,
  from: null,
  route: null,
  progress: null,
  rerouting: false,
  warnings: [],
};

const samePoint = (a, b) => a.lat === b.lat && a.lon === b.lon;

/**
 * Navigation, which goes on whatever is on the screen. `status` is 'idle', 'locating' (no start
 * yet), 'planning', 'guiding', 'direct' (no route) or 'arrived'.
 */
export function createGuidanceStore({
  device,
  log,
  api,
  signal,
  connection,
  settings,
  session,
  records,
  position,
  mapData,
}) {
  const announce = createAnnouncer(device.speech);
  let underWay = null;

  const roads = {
    async findRoute(from, to, requestSignal) {
      const trip = { from, to, vehicle: settings.getState().vehicle };
      try {
        const graphs = await mapData.actions.graphs();
        const { online } = connection.getState();
        return await planRoute({ api, log, graphs, online }, trip, requestSignal);
      } catch (error) {
        log.error('routing failed', error);
        return null;
      }
    },
    hazardsAlong: (line) => hazardsAlong(line, records.getState()),
  };

  function start(to) {
    end();
    const ending = new AbortController();
    const journey = createJourney(roads, to, ending.signal, (state) => {
      if (state.status === 'arrived') {
        ending.abort();
        device.haptics.success();
      }
      store.setState(state);
    });
    underWay = { journey, ending };

    function followDevice() {
      const { fix, permission } = position.getState();
      if (fix) journey.moveTo({ ...fix, headingDeg: courseOf(fix), live: true });
      // While the next fix is only awaited, the route stays: the server may be out of reach by now.
      else if (permission !== 'granted' && store.getState().from?.live) start(to);
    }

    const goal = openAmong(records.getState().incidents).find((one) => samePoint(one, to));
    function followIncident() {
      const now = goal && records.actions.find('incidents', goal.id);
      if (now && isPlaced(now) && !samePoint(now, to)) start(incidentPlace(now));
    }

    untilAborted(
      ending.signal,
      device.keepAwake.hold(),
      session.actions.holdLock(),
      onChange(records, ['incidents'], followIncident),
      onChange(position, ['fix', 'permission'], followDevice),
      onChange(settings, ['vehicle'], journey.replan),
      onChange(records, ['incidents', 'drawings', 'plumes'], journey.checkHazards),
      onChange(mapData, ['roadFiles'], journey.retry),
      onReconnect(connection, journey.retry),
    );
    store.setState({ status: 'locating', to, toIncident: Boolean(goal) });
    followDevice();
  }

  function end() {
    if (!underWay) return;
    underWay.ending.abort();
    underWay = null;
    store.setState(IDLE);
  }

  const store = createStore({ ...IDLE }, () => ({
    start,
    end,
    /** Plans from a chosen point, until the device knows its own. */
    startFrom: ({ lat, lon }) => underWay?.journey.moveTo({ lat, lon, live: false }),
  }));

  untilAborted(
    signal,
    end,
    store.subscribe((now, before) => announce(now, before, settings.getState())),
    onChange(settings, ['muted'], () => device.speech.stop()),
  );
  return store;
}
