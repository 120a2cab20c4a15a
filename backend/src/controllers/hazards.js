import castArray from 'lodash/castArray.js';
import { z } from 'zod';
import { isNoValue } from '../../../domain/hazards/levels.js';
import { Problem } from '../../../domain/Problem.js';
import { lat, lon } from '../../../domain/schemas/fields.js';
import { gaugeReading, weatherReading } from '../../../domain/schemas/readings.js';
import { saveGaugeReadings } from '../models/gauges.js';
import { findPicture } from '../models/radarPictures.js';
import { saveWeatherReadings } from '../models/weatherStations.js';
import { gaugesNear } from '../services/hazards/gauges.js';
import { radarAround } from '../services/hazards/radar.js';
import { describeFeeds } from '../services/hazards/upkeep.js';
import { weatherAt } from '../services/hazards/weather.js';
import { queryNumber } from './queryNumber.js';

const MOST_READINGS = 1000;

const pointQuery = z.object({ lat: queryNumber(lat), lon: queryNumber(lon) });
const bboxQuery = z.object({
  bbox: z
    .string()
    .transform((sides) => sides.split(','))
    .pipe(z.tuple([lon, lat, lon, lat].map(queryNumber)))
    .refine(([w, s, e, n]) => w <= e && s <= n, 'Expected west,south,east,north'),
});

const contextOf = (req) => req.app.locals.context;

export async function showWeather(req, res) {
  res.json(await weatherAt(contextOf(req), req.user.orgId, pointQuery.parse(req.query)));
}

export async function listRadarFrames(req, res) {
  res.json(await radarAround(contextOf(req), bboxQuery.parse(req.query).bbox));
}

export async function sendRadarPicture(req, res) {
  const { key } = req.params;
  const png = /^[0-9a-f]+$/.test(key) && (await findPicture(contextOf(req).db, key));
  if (!png) throw new Problem('not_found', 'There is no such radar picture');
  res.type('png').send(png);
}

export async function listGauges(req, res) {
  res.json(await gaugesNear(contextOf(req), req.user.orgId, pointQuery.parse(req.query)));
}

const receive =
  (reading, save, counts = () => true) =>
  async (req, res) => {
    const readings = z
      .array(reading)
      .min(1)
      .max(MOST_READINGS)
      .parse(castArray(req.body))
      .filter(counts);
    await save(contextOf(req).db, req.user.orgId, readings);
    res.json({ accepted: readings.length });
  };

export const receiveWeather = receive(weatherReading, saveWeatherReadings);
export const receiveLevels = receive(
  gaugeReading,
  saveGaugeReadings,
  ({ levelCm }) => !isNoValue(levelCm),
);

const report = (options) => async (req, res) => {
  res.json(
    await describeFeeds(contextOf(req), req.user.orgId, pointQuery.parse(req.query), options),
  );
};

export const showFeeds = report({ early: false });
export const checkFeeds = report({ early: true });
