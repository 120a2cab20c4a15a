import { INCIDENT_PARTS } from '../../../domain/collections.js';
import { MIME } from '../../../domain/library/fileTypes.js';
import { Problem } from '../../../domain/Problem.js';
import { exportSituation } from '../../../domain/situation/exportSituation.js';
import { fileNameOf } from '../../../domain/situation/incident.js';
import { SCRATCH } from '../storage/scratch.js';

const FOLDER = `${SCRATCH}/incident`;
const REPORT_TIMEOUT_MS = 60_000;

// Only the latest file is kept. Each gets a folder of its own, since viewers cache by path.
async function writeLatest({ files, ids }, incident, extension, content) {
  const path = `${FOLDER}/${ids.next()}/${fileNameOf(incident, extension)}`;
  await files.remove(FOLDER);
  await files.write(path, content);
  return { path, title: incident.title, mime: MIME[extension] };
}

/** Sends this device's edits, then fetches the server's report. Gives `{ path, title, mime }`. */
export async function fetchReport({ api, device, syncNow }, incident, { language, units }) {
  await syncNow();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const pdf = await api
    .bytes(`/incidents/${incident.id}/report`, {
      query: { language, units, timeZone },
      timeoutMs: REPORT_TIMEOUT_MS,
    })
    .catch((error) => {
      throw error.code === 'offline' ? new Problem('report_offline') : error;
    });
  return writeLatest(device, incident, 'pdf', pdf);
}

/** Hands the situation to the share sheet as GeoJSON. It is made on the device, so it works offline. */
export async function shareSituation(device, records, incident) {
  const parts = INCIDENT_PARTS.flatMap((collection) =>
    records[collection]
      .filter(({ incidentId }) => incidentId === incident.id)
      .map((record) => ({ collection, record })),
  );
  const geojson = exportSituation({ incident, parts });
  const { path, ...about } = await writeLatest(
    device,
    incident,
    'geojson',
    JSON.stringify(geojson),
  );
  await device.sharing.share(path, about);
}
