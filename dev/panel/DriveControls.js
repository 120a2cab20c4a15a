import { useEffect, useState } from 'react';
import { bearingDeg, destination, distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';
import { pointAlong } from '../../domain/routing/lines.js';
import { probe } from '../probe.js';
import { standAt, switches } from './switches.js';

const TICK_MS = 500;
const SPEED_MS = 14;
const ASTRAY_M = 200;
const PACES = { Stop: 0, Drive: 1, '× 5': 5 };

/** The road still ahead, as the map was told to draw it. */
async function roadAhead() {
  const drawn = await probe.maps[0]?.getSource('route')?.getData();
  return drawn?.features[0]?.geometry.coordinates.map(fromPosition);
}

const moveTo = (point, headingDeg) =>
  switches.setState({ position: { ...point, headingDeg, speedMs: SPEED_MS } });

/** Resolves to false when there is no road left. */
async function advance(metres) {
  const line = await roadAhead();
  if (!line) return false;
  const point = pointAlong(line, metres);
  const behind = pointAlong(line, metres - 1);
  moveTo(point, bearingDeg(distanceM(behind, point) > 0 ? behind : line[0], point));
  return true;
}

function leaveRoute() {
  const { position } = switches.getState();
  const course = ((position.headingDeg ?? 0) + 90) % 360;
  moveTo(destination(position, ASTRAY_M, course), course);
}

export function DriveControls() {
  const [pace, setPace] = useState(0);

  useEffect(() => {
    if (pace === 0) return undefined;
    const tick = async () => (await advance((pace * SPEED_MS * TICK_MS) / 1000)) || setPace(0);
    const timer = setInterval(tick, TICK_MS);
    return () => {
      clearInterval(timer);
      standAt(switches.getState().position);
    };
  }, [pace]);

  return (
    <fieldset>
      <legend>Along the route</legend>
      {Object.entries(PACES).map(([text, value]) => (
        <button key={text} aria-pressed={value === pace} onClick={() => setPace(value)}>
          {text}
        </button>
      ))}
      <button
        onClick={() => {
          setPace(0);
          leaveRoute();
        }}
      >
        Leave the route
      </button>
    </fieldset>
  );
}
