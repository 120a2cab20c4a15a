import sortBy from 'lodash/sortBy.js';

const keyOf = (name) => name.trim().replace(/\s+/g, ' ').toLowerCase();

/** Whether one of `regions` has that name, whatever its case and spacing. */
export const isNameTaken = (name, regions) =>
  regions.some((one) => keyOf(one.name) === keyOf(name));

/** Two admins can choose one name while offline. The later region is then shown with a number. */
export function withDistinctNames(regions) {
  const shown = [];
  for (const region of sortBy(regions, 'createdAt', 'id')) {
    let { name } = region;
    for (let count = 2; isNameTaken(name, count > 2 ? [...shown, ...regions] : shown); count++) {
      name = `${region.name} (${count})`;
    }
    shown.push(name === region.name ? region : { ...region, name });
  }
  return shown;
}
