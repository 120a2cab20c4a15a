import memoizeOne from 'memoize-one';
import { LEAST_WIND_MS } from '../../../domain/hazards/dispersion.js';
import { HOUR_MS, isStale } from '../../../domain/hazards/freshness.js';
import { bindingOn } from '../../../domain/obstacles.js';
import { needsPlace, openAmong } from '../../../domain/situation/incident.js';
import { createText } from '../../locales/index.js';
import { untilAborted } from '../../services/lifetime.js';
import { incidentPlace } from '../../services/map/place.js';
import { courseOf } from '../../services/map/positionLayer.js';
import { createAnnouncer } from '../../services/route/announcer.js';
import { asAsked, atEntrance } from '../../services/route/entrance.js';
import { createJourney } from '../../services/route/journey.js';
import { planRoute } from '../../services/route/planRoute.js';
import { createStore, onChange, onReconnect } from '../store.js';

const IDLE = {
  status: 'idle',
  to: null,
  incidentId: null,
  from: null,
  route: null,
  through: null,
  progress: null,
  rerouting: false,
  gpsLost: false,
  warnings: [],
};
const RESUMES_WITHIN_MS = 3 * HOUR_MS;

const samePoint = (a, b) => a.lat === b.lat && a.lon === b.lon;

/**
 * Navigation, which goes on whatever is on the screen. `status` is 'idle', 'locating' (no start
 * yet), 'planning', 'joining' (the route begins some way off), 'guiding', 'halted' (at the route's
 * `stop`), 'direct' (no route), 'near' (the last stretch) or 'arrived'.
 */
export function createGuidanceStore({
  device,
  log,
  api,
  signal,
  prefs,
  connection,
  settings,
  session,
  records,
  position,
  tools,
  mapData,
  obstacles,
  weather,
}) {
  const announce = createAnnouncer(device.speech);
  let underWay = null;
  let holding = null;

  function measuredWind() {
    const { data } = weather.getState();
    const known =
      data?.windSpeedMs >= LEAST_WIND_MS && !isStale('weather', data.fetchedAt, device.clock.now());
    return known ? (data.windDirDeg ?? undefined) : undefined;
  }

  // A router measures each list of obstacles once.
  const binding = memoizeOne(bindingOn);
  const roads = {
    clock: device.clock,
    obstacles: () => binding(obstacles.getState().all, store.getState().incidentId),
    async findRoute(ends, requestSignal) {
      try {
        const graphs = await mapData.actions.graphs();
        const { online } = connection.getState();
        const { vehicle } = settings.getState();
        const trip = { ...ends, vehicle, obstacles: roads.obstacles(), windDirDeg: measuredWind() };
        return await planRoute({ api, log, graphs, online }, trip, requestSignal);
      } catch (error) {
        log.error('routing failed', error);
        return null;
      }
    },
  };

  // The holds outlast a change of destination, since Android grants none behind another app.
  function holdDevice() {
    const { t } = createText(settings.getState());
    const notice = { title: t('route.background.title'), body: t('route.background.body') };
    const holds = new AbortController();
    untilAborted(
      holds.signal,
      device.keepAwake.hold(),
      session.actions.holdLock(),
      position.actions.holdInBackground(notice),
    );
    return holds;
  }

  function stop() {
    underWay?.ending.abort();
    holding?.abort();
    [underWay, holding] = [null, null];
    if (!signal.aborted && prefs.get('drive')) prefs.set('drive', undefined);
  }

  function placedIncident(id) {
    const incident = id && records.actions.find('incidents', id);
    return incident && !needsPlace(incident) ? incident : null;
  }

  function begin(drive) {
    const { to, incidentId = null } = drive;
    underWay?.ending.abort();
    holding ??= holdDevice();
    store.setState({ ...IDLE, incidentId });
    const ending = new AbortController();
    const journey = createJourney(roads, drive, ending.signal, report);
    underWay = { journey, ending };

    function report(state) {
      const { status, from, route, through } = state;
      const before = store.getState();
      if (status === 'arrived') {
        stop();
        device.haptics.success();
      } else if (from.live && (route !== before.route || through !== before.through)) {
        drive = { ...drive, through, ...(route && !route.beyond && { route }) };
        prefs.set('drive', { ...drive, at: device.clock.now() });
      }
      store.setState({ ...state, gpsLost: from.live && position.getState().lost });
    }

    function followDevice() {
      const { fix, lost, permission } = position.getState();
      if (fix) return journey.moveTo({ ...fix, headingDeg: courseOf(fix), live: true });
      if (!store.getState().from?.live) return;
      // While the next fix is only awaited, the route stays: the server may be out of reach by now.
      if (permission === 'granted') store.setState({ gpsLost: lost });
      else begin(drive);
    }

    function followDestination() {
      const { objects, loaded } = records.getState();
      // A resumed drive keeps its entrance while the records that name it are still being read.
      if (!loaded.objects || !loaded.incidents) return;
      const [incident, asked] = [placedIncident(incidentId), asAsked(to)];
      const place = incident && !samePoint(incident, asked) ? incidentPlace(incident) : asked;
      const now = atEntrance(place, objects, incident);
      if (place !== asked || !samePoint(now, to)) begin({ to: now, incidentId });
    }

    untilAborted(
      ending.signal,
      onChange(records, ['incidents', 'objects', 'loaded'], followDestination),
      onChange(position, ['fix', 'lost', 'permission'], followDevice),
      onChange(settings, ['vehicle'], journey.replan),
      onChange(obstacles, ['all'], journey.obstaclesChanged),
      onChange(weather, ['data'], () => store.getState().route?.stop && journey.obstaclesChanged()),
      onChange(mapData, ['roadFiles'], journey.retry),
      onReconnect(connection, journey.retry),
    );
    store.setState({ status: 'locating', to });
    followDevice();
  }

  function end() {
    stop();
    if (store.getState().status !== 'idle') store.setState(IDLE);
  }

  const store = createStore({ ...IDLE }, () => ({
    /** A drive is for the incident that `to` names by `incidentId`, or else for one at that point. */
    start(to) {
      const isThere = (one) => !one.drill && samePoint(one, to);
      const incident = openAmong(records.getState().incidents).find(isThere);
      const incidentId = to.incidentId ?? incident?.id;
      const { objects } = records.getState();
      begin({ to: atEntrance(to, objects, placedIncident(incidentId)), incidentId });
    },
    end,
    /** Plans from a chosen point, until the device knows its own. */
    startFrom: ({ lat, lon }) => underWay?.journey.moveTo({ lat, lon, live: false }),
    goOn: () => underWay?.journey.goOn(),
  }));

  untilAborted(
    signal,
    end,
    store.subscribe((now, before) => announce(now, before, settings.getState())),
    onChange(settings, ['muted'], () => device.speech.stop()),
  );

  const interrupted = prefs.get('drive');
  if (Math.abs(device.clock.now() - interrupted?.at) < RESUMES_WITHIN_MS) {
    begin(interrupted);
    tools.actions.openTool('navigate');
  }
  return store;
}
