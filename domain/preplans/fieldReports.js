import orderBy from 'lodash/orderBy.js';
import { PLACE_LIMITS } from '../schemas/places.js';
import { oncePerRecord } from '../situation/oncePerRecord.js';

export const isProblem = ({ finding }) => finding !== 'checked';

export const describeFinding = ({ finding, text }, { t }) =>
  (finding === 'other' && text) ||
  [t(`fieldReport.finding.${finding}`), text].filter(Boolean).join(': ');

/**
 * Gives the function that shows a hydrant as `reports` leave it: with the status 'reported' while a
 * problem waits. That status is never stored. Any other record comes back as it is.
 */
export const reportMarker = oncePerRecord((reports) => {
  const problems = reports.filter((one) => one.about === 'hydrants' && isProblem(one));
  const ids = new Set(problems.map(({ subjectId }) => subjectId));
  return (record) =>
    ids.has(record?.id) && record.status !== 'defect' ? { ...record, status: 'reported' } : record;
});

export const givesWater = ({ status }) => status !== 'defect' && status !== 'reported';

/** Problems that wait for a decision, then confirmed ones, then checks. The newest come first. */
export const byUrgency = (reports) =>
  orderBy(reports, [isProblem, 'confirmed', 'createdAt'], ['desc', 'asc', 'desc']);

function entered(hydrant, report, text) {
  if (!isProblem(report)) {
    return report.day > (hydrant.inspectedOn ?? '') ? { inspectedOn: report.day } : {};
  }
  const line = `${report.day}: ${describeFinding(report, text)}`;
  const notes = [hydrant.notes, line].filter(Boolean).join('\n');
  const isNoted = hydrant.notes?.includes(line);
  return { status: 'defect', ...(!isNoted && notes.length <= PLACE_LIMITS.notes && { notes }) };
}

export const removalOfReport = ({ id }) => ({ collection: 'fieldReports', id, deleted: true });

/**
 * The changes that accept `reports`. A hydrant takes in what was found, and the report goes, just as
 * when it is dismissed: two admins who decide at once then have nothing to conflict over, and the
 * defect stands. Any other problem is confirmed, and goes on warning crews until it is mended.
 */
export function acceptanceOf(reports, find, text) {
  const hydrants = new Map();
  const settled = reports.map((report) => {
    const { id, about, subjectId } = report;
    const subject = find(about, subjectId);
    if (!subject || subject.deleted) return removalOfReport(report);
    if (about !== 'hydrants') return { collection: 'fieldReports', id, confirmed: true };
    const change = hydrants.get(subjectId) ?? { collection: about, id: subjectId };
    hydrants.set(subjectId, { ...change, ...entered({ ...subject, ...change }, report, text) });
    return removalOfReport(report);
  });
  return [...hydrants.values(), ...settled];
}

/** An author is offered to take a problem back until an admin has confirmed it. */
export const mayWithdraw = (report, userId) =>
  report.createdBy === userId && isProblem(report) && !report.confirmed;
