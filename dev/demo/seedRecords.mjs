import { requestsAs } from '../machine/backend.mjs';
import { INSPECTION_TITLE, planTitleOf } from './library/planTitles.mjs';
import { withPreplan } from './preplans.mjs';
import { push } from './push.mjs';

const FLEET = [
  { name: 'Command 10', symbolCode: 'command-car', crew: 2, heightM: 2.2, widthM: 2, weightT: 3.5 },
  { name: 'Engine 11', symbolCode: 'engine', crew: 9, heightM: 3.3, widthM: 2.5, weightT: 16 },
  { name: 'Ladder 12', symbolCode: 'ladder', crew: 3, heightM: 3.5, widthM: 2.55, weightT: 18 },
  { name: 'Tanker 13', symbolCode: 'tanker', crew: 3, heightM: 3.4, widthM: 2.55, weightT: 26 },
];

const withPlans = (objects, documents) =>
  objects.map((object, index) => {
    const titles = [planTitleOf(object), ...(index === 0 ? [INSPECTION_TITLE] : [])];
    const plans = titles.flatMap((title) => documents.filter((one) => one.title === title));
    return { ...object, documentIds: plans.map(({ id }) => id) };
  });

/** The quick half of the demo, which follows `seedFiles`: the crew's accounts and the records. */
export async function seedRecords({ url, town, logins: [admin, ...crew] }) {
  const request = await requestsAs(url, admin);
  const { documents } = await request('GET', '/sync');
  for (const { login, ...account } of crew)
    await request('POST', '/admin/users', { ...account, username: login });
  await push(request, 'vehicles', FLEET);
  await push(request, 'hydrants', town.hydrants);
  const objects = town.objects.map((object) => withPreplan(object, town.hydrants));
  await push(request, 'objects', withPlans(objects, documents));
}
