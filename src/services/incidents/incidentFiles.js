import { INCIDENT_PARTS } from '../../../domain/collections.js';
import { fileNameOf } from '../../../domain/library/fileName.js';
import { MIME } from '../../../domain/library/fileTypes.js';
import { Problem } from '../../../domain/Problem.js';
import { exportSituation } from '../../../domain/situation/exportSituation.js';
import { datedTitleOf } from '../../../domain/situation/incident.js';
import { shareAsFile, stage } from '../storage/scratch.js';

const REPORT_TIMEOUT_MS = 60_000;

/** Fetches the server's report. Gives `{ path, title, mime }`. */
export async function fetchReport({ api, device }, incident, { language, units }) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const pdf = await api
    .bytes(`/incidents/${incident.id}/report`, {
      query: { language, units, timeZone },
      timeoutMs: REPORT_TIMEOUT_MS,
    })
    .catch((error) => {
      throw error.code === 'offline' ? new Problem('report_offline') : error;
    });
  const path = await stage(device, fileNameOf(datedTitleOf(incident), 'pdf'), pdf, 'report');
  return { path, title: incident.title, mime: MIME.pdf };
}

/** Hands the situation to the share sheet as GeoJSON. It is made on the device, so it works offline. */
export async function shareSituation(device, records, incident) {
  const parts = INCIDENT_PARTS.flatMap((collection) =>
    records[collection]
      .filter(({ incidentId }) => incidentId === incident.id)
      .map((record) => ({ collection, record })),
  );
  const geojson = JSON.stringify(exportSituation({ incident, parts }));
  const about = { mime: MIME.geojson, title: incident.title, kind: 'situation' };
  await shareAsFile(device, fileNameOf(datedTitleOf(incident), 'geojson'), geojson, about);
}
