import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { LANDMARKS } from './graphFile.js';

function stepsTo({ graph, edge, share }, landmark) {
  const { landmarks, tails, costs, landmarkStep } = graph;
  const steps = costs[edge] / landmarkStep;
  return Math.min(
    landmarks[tails[2 * edge] * LANDMARKS + landmark] + steps * share,
    landmarks[tails[2 * edge + 1] * LANDMARKS + landmark] + steps * (1 - share),
  );
}

/**
 * Returns `(graph) => (node) => cost`, a cost that no drive from the node to a goal undercuts. It
 * reads the four landmarks that say most about this trip.
 */
export function createEstimate(start, goals) {
  const bounds = range(LANDMARKS).map((landmark) => {
    const steps = goals.map((goal) => stepsTo(goal, landmark));
    // The stored steps are rounded down, and the costs of part of an edge to the nearest.
    const [low, high] = [Math.floor(Math.min(...steps)) - 2, Math.ceil(Math.max(...steps)) + 2];
    return { landmark, low, high, worth: Math.abs(stepsTo(start, landmark) - low) };
  });
  const [a, b, c, d] = sortBy(bounds, ({ worth }) => -worth);

  return ({ landmarks, landmarkStep }) =>
    (node) => {
      // Written out, since this is the router's hottest code and a phone does not inline.
      const row = node * LANDMARKS;
      let most = 0;
      let steps = landmarks[row + a.landmark];
      let gap = steps > a.high ? steps - a.high : a.low - steps;
      if (gap > most) most = gap;
      steps = landmarks[row + b.landmark];
      gap = steps > b.high ? steps - b.high : b.low - steps;
      if (gap > most) most = gap;
      steps = landmarks[row + c.landmark];
      gap = steps > c.high ? steps - c.high : c.low - steps;
      if (gap > most) most = gap;
      steps = landmarks[row + d.landmark];
      gap = steps > d.high ? steps - d.high : d.low - steps;
      return (gap > most ? gap : most) * landmarkStep;
    };
}
