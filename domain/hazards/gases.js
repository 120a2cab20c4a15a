const AIR_G_MOL = 28.97;
const LITRES_PER_MOL = 24.45; // at 25 °C

/** The US EPA's Acute Exposure Guideline Levels 1 to 3 for 60 minutes, in ppm. */
export const GASES = {
  ammonia: { gramsPerMol: 17.03, aeglPpm: [30, 160, 1100] },
  chlorine: { gramsPerMol: 70.91, aeglPpm: [0.5, 2, 20] },
  hydrogenChloride: { gramsPerMol: 36.46, aeglPpm: [1.8, 22, 100] },
  hydrogenSulfide: { gramsPerMol: 34.08, aeglPpm: [0.51, 27, 50] },
  nitrogenDioxide: { gramsPerMol: 46.01, aeglPpm: [0.5, 12, 20] },
  sulfurDioxide: { gramsPerMol: 64.06, aeglPpm: [0.2, 0.75, 30] },
};

export function aeglMgM3(gas) {
  const { gramsPerMol, aeglPpm } = GASES[gas];
  return aeglPpm.map((ppm) => Number(((ppm * gramsPerMol) / LITRES_PER_MOL).toPrecision(3)));
}

export const isHeavierThanAir = (gas) => GASES[gas].gramsPerMol > AIR_G_MOL;
