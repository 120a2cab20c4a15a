import { createStore } from 'zustand/vanilla';
import { isPlaced } from '../../../domain/situation/incident.js';
import { untilAborted } from '../../services/lifetime.js';
import { courseOf } from '../../services/map/positionLayer.js';
import { createAnnouncer } from '../../services/route/announcer.js';
import { createJourney } from '../../services/route/journey.js';
import { onChange } from './onChange.js';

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

export const incidentPlace = ({ lat, lon, title, address }) => ({
  kind: 'pin',
  lat,
  lon,
  title,
  address,
});

const samePoint = (a, b) => a.lat === b.lat && a.lon === b.lon;

/**
 * Navigation, which goes on whatever is on the screen. `status` is 'idle', 'locating' (no start
 * yet), 'planning', 'guiding', 'direct' (no route) or 'arrived'.
 */
export function createGuidanceStore(services) {
  const { connection, device, mapData, position, records, session, settings } = services;
  let underWay = null;

  function start(to) {
    end();
    const ending = new AbortController();
    const journey = createJourney(services, to, ending.signal, (state) => {
      if (state.status === 'arrived') {
        ending.abort();
        device.haptics.success();
      }
      store.setState(state);
    });
    underWay = { journey, ending };

    function followDevice() {
      const { fix } = position.getState();
      if (fix) journey.moveTo({ ...fix, headingDeg: courseOf(fix), live: true });
      else if (store.getState().from?.live) start(to);
    }

    const goal = records
      .getState()
      .incidents.find((one) => one.status === 'active' && samePoint(one, to));
    function followIncident({ find }) {
      const now = goal && find('incidents', goal.id);
      if (now && isPlaced(now) && !samePoint(now, to)) start(incidentPlace(now));
    }

    untilAborted(
      ending.signal,
      device.keepAwake.hold(),
      session.getState().holdLock(),
      onChange(records, ['incidents'], followIncident),
      onChange(position, ['fix'], followDevice),
      onChange(settings, ['vehicle'], journey.replan),
      onChange(records, ['incidents', 'drawings', 'plumes'], journey.checkHazards),
      onChange(mapData, ['roadFiles'], journey.retry),
      onChange(connection, ['online'], ({ online }) => online && journey.retry()),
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

  const store = createStore(() => ({
    ...IDLE,
    start,
    end,
    /** Plans from a chosen point, until the device knows its own. */
    startFrom: ({ lat, lon }) => underWay?.journey.moveTo({ lat, lon, live: false }),
  }));

  untilAborted(
    services.signal,
    end,
    store.subscribe(createAnnouncer(services)),
    onChange(settings, ['muted'], () => device.speech.stop()),
  );
  return store;
}
