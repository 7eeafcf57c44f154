import { endpoints, joinLink, SCREENS_PATH } from '@pestwork/core';
import { addressOf, stackOf, trailTo } from './addresses';

test.each([
  ['/', ['Projects']],
  [joinLink('', 'K7M2PX'), ['Projects']],
  ['/app/sync', ['Projects', 'SyncStatus']],
  ['/app/project-form', ['Projects', 'ProjectForm']],
  ['/app/project-form/p1', ['Projects', 'Home', 'ProjectForm']],
  ['/app/projects/p1', ['Projects', 'Home']],
  ['/app/projects/p1/work', ['Projects', 'Home', 'Work']],
  ['/app/projects/p1/parcel-form/a1', ['Projects', 'Home', 'ParcelForm']],
])('%s is the address at the end of %j', (address, names) => {
  const trail = trailTo(address);
  expect(trail.map(({ name }) => name)).toEqual(names);
  expect(addressOf(trail.at(-1))).toBe(address);
});

test.each(['/app/nowhere', '/app/projects', '/app/projects/%E0%A4%A'])('%s leads to the list', (address) => {
  expect(trailTo(address)).toEqual([{ name: 'Projects' }]);
});

test('a tab opens inside its project', () => {
  expect(stackOf(trailTo('/app/projects/p1/work')).routes).toEqual([
    { name: 'Projects' },
    { name: 'Project', params: { projectId: 'p1', screen: 'Work' } },
  ]);
});

test('a grower’s name and chosen parcels neither go into an address nor come from one', () => {
  const params = { projectId: 'p1', group: '김농부 010-0000-0001', parcelIds: ['a1'] };
  expect(addressOf({ name: 'Split', params })).toBe('/app/projects/p1/split');
  expect(trailTo('/app/projects/p1/correction?parcelIds=a1').at(-1).params).toEqual({ projectId: 'p1' });
});

test('no endpoint is among the screens’ addresses', () => {
  expect(Object.values(endpoints).filter(({ path }) => path.split('/')[1] === SCREENS_PATH)).toEqual([]);
});
