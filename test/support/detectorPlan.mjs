import { randomBytes } from 'node:crypto';
import { label, makePdf } from '../../dev/demo/library/paper.mjs';

const A0 = [3370, 2384];

/**
 * An A4 cover and two A0 floors. Detector G/N stands N tenths across and G − 10 tenths down page 2,
 * or G − 20 tenths down page 3. Each floor has a riser in two corners.
 */
export const detectorPlan = ({ ballastBytes = 0 } = {}) =>
  makePdf(
    (pdf) => {
      pdf.addPage({ size: 'A4' }).text('Cover');
      for (const floor of [10, 20]) {
        pdf.addPage({ size: A0 });
        const put = (text, x, y) => label(pdf, text, (A0[0] * x) / 10, (A0[1] * y) / 10);
        for (let y = 1; y < 10; y++) for (let x = 1; x < 10; x++) put(`${floor + y}/0${x}`, x, y);
        for (const at of [1.5, 8.5]) put('Riser', at, at);
      }
      pdf.ref({}).end(randomBytes(ballastBytes + 1));
    },
    { compress: false },
  );
