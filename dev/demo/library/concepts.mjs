import { addSheet, INK, label, makePdf, MARGIN, write } from './paper.mjs';

const STEP_HEIGHT = 112;

function drawStep(pdf, [who, what], index) {
  const top = 170 + index * STEP_HEIGHT;
  pdf.roundedRect(MARGIN, top, 523, STEP_HEIGHT - 14, 10).fill('#f5f1e8');
  pdf.circle(MARGIN + 38, top + 49, 20).fill(INK.red);
  label(pdf, String(index + 1), MARGIN + 38, top + 49, { size: 20, bold: true, color: INK.white });
  write(pdf, who, MARGIN + 76, top + 13, { size: 17, bold: true });
  write(pdf, what, MARGIN + 76, top + 39, { size: 15, width: 430 });
}

/** A page of numbered steps for each heading of `pages`. */
export const concept = (title, pages, index, town) =>
  makePdf((pdf) => {
    const head = {
      town,
      title,
      subtitle: 'Operational concept',
      kind: 'Concept',
      code: `1/0${index + 1}`,
    };
    for (const [heading, steps] of Object.entries(pages)) {
      addSheet(pdf, { ...head, color: '#37474f' });
      pdf.outline.addItem(heading);
      write(pdf, heading, MARGIN, 116, { size: 24, bold: true });
      steps.forEach((step, number) => drawStep(pdf, step, number));
    }
  });
