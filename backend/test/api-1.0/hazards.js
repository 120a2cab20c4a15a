import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { has, minutesAgo, NUMBER, poll, TEXT, TIME } from './client.js';

const HERE = 'lat=48&lon=9';

export function hazards({ admin, commander, member, logger }) {
  const settled = (line) =>
    poll(async () => {
      const body = await member(line).gives(200);
      return body.status !== 'pending' && body;
    });

  test('weather comes from the source that the settings name', async () => {
    const numbers = [
      'lat',
      'lon',
      'tempC',
      'windSpeedMs',
      'windDirDeg',
      'precipMm',
      'precipPeriodS',
      'cloudPercent',
    ];
    has(await settled(`GET /weather?${HERE}`), {
      ...Object.fromEntries(numbers.map((name) => [name, NUMBER])),
      status: 'ok',
      fetchedAt: TIME,
      credit: 'Weather office',
    });
  });

  test('radar frames and their legend are pictures', async () => {
    const { frames, legend } = has(await settled('GET /radar?bbox=8.9,47.9,9.1,48.1'), {
      status: 'ok',
      frames: [{ time: TIME, bbox: Array(4).fill(NUMBER), key: TEXT }],
      legend: { key: TEXT, width: NUMBER, height: NUMBER },
      credit: 'Radar office',
    });
    for (const { key } of [...frames, legend])
      has(String(await member(`GET /radar/${key}`).gives(200)), /^.PNG/);
  });

  test('a source’s gauges are read through the field mapping', async () => {
    const gauge = {
      id: TEXT,
      name: 'Bridge',
      lat: 48,
      lon: 9,
      credit: 'Water office',
      measuredAt: TIME,
    };
    const untidal = { tidal: false, nextHigh: null, nextLow: null, tides: null };
    has(await settled(`GET /gauges?${HERE}`), {
      status: 'ok',
      gauges: [{ ...gauge, ...untidal, levelCm: 150, trend: null, levels: [[NUMBER, 150]] }],
    });
  });

  test('own stations post their readings', async () => {
    const station = { id: 'S1', name: 'Pier', lat: 48.01, lon: 9, measuredAt: minutesAgo(1) };
    const levels = [
      { ...station, levelCm: 412 },
      { ...station, levelCm: 380, measuredAt: minutesAgo(60) },
    ];
    const early = { ...levels[0], measuredAt: minutesAgo(-30) };
    await logger('POST /readings/gauges', [...levels, early]).fails(400, 'invalid');
    await logger('POST /readings/gauges', levels).gives(200, { accepted: 2 });
    const pier = { name: 'Pier', levelCm: 412, trend: 'rising', levels: { length: 2 } };
    await member(`GET /gauges?${HERE}`).gives(200, { gauges: [{ name: 'Bridge' }, pier] });

    const wind = { windSpeedMs: 7, windDirDeg: 45, precipMm: 1 };
    await logger('POST /readings/weather', { ...station, ...wind }).gives(200, { accepted: 1 });
    await member(`GET /weather?${HERE}`).gives(200, { ...wind, tempC: null, precipPeriodS: 3600 });
  });

  test('admins see the state of feeds and stations', async () => {
    const feed = { name: TEXT, status: /ok|pending/, host: TEXT, fetchedAt: TIME, problem: null };
    const station = { kind: TEXT, id: 'S1', name: 'Pier', measuredAt: TIME };
    const state = { feeds: [feed, feed, feed], stations: [station, station] };
    await admin(`GET /admin/feeds?${HERE}`).gives(200, state);
    await admin(`POST /admin/feeds/check?${HERE}`).gives(200, state);
  });

  test('a plume run travels through sync', async () => {
    const [stored] = (await member('GET /sync').gives(200)).plumes;
    const { incidentId, thresholds, contours } = stored;
    const wind = { windSpeedMs: 5, windDirDeg: 270, windAt: null };
    const run = {
      id: randomUUID(),
      incidentId,
      lat: 48,
      lon: 9,
      rateGs: 1,
      ...wind,
      stability: 'D',
      gas: 'chlorine',
      thresholds,
      contours,
    };
    await commander.push('plumes', run);
    has(await member.pull('plumes', run.id), [run]);
  });
}
