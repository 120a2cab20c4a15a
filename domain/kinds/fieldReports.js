import { describeFinding } from '../preplans/fieldReports.js';
import { fieldReport } from '../schemas/fieldReports.js';

// `subjectId` is no link: after a restore, a member may return a report before an admin has
// returned its hydrant.
export const fieldReports = {
  schema: fieldReport,
  writer: 'member',
  owned: { adminFlags: ['confirmed'] },
  together: [['about', 'subjectId', 'subjectName']],
  single: true,
  icon: 'construct-outline',
  name: ({ subjectName }) => subjectName,
  facts: (report, text) => ({
    name: report.subjectName,
    text: describeFinding(report, text),
    reported: [text.format.day(report.day), report.reporter].filter(Boolean).join(' · '),
    status: text.t(report.confirmed ? 'fieldReport.confirmed' : 'fieldReport.waiting'),
  }),
};
