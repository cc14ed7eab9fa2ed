import { findFocusedRoute } from '@react-navigation/native';
import fc from 'fast-check';
import { linking } from '../../src/navigation/linking';
import { readTextParam } from '../../src/navigation/readTextParam';

const resolveLink = (path: string) => {
  const state = linking.getStateFromPath(path, linking.config);
  return state && findFocusedRoute(state);
};

test.each([
  ['today', 'Today', undefined],
  ['review', 'Review', undefined],
  ['tasks', 'Tasks', undefined],
  ['tools', 'Tools', undefined],
  ['mine', 'Mine', {}],
  ['tasks?id=a%2Fb', 'Tasks', { id: 'a/b' }],
  ['tasks/new?text=明天下午3点开会', 'TaskEditor', { text: '明天下午3点开会' }],
  ['tools/special/run', 'Special', { id: 'run' }],
  ['tools/holidays/2027-10', 'Holidays', { month: '2027-10' }],
  [
    'tools/offset?from=2027-01-07&days=-30',
    'Offset',
    { from: '2027-01-07', days: '-30' },
  ],
])('%s opens %s', (path, name, params) => {
  const route = resolveLink(path);
  expect([route.name, route.params ?? {}]).toEqual([name, params ?? {}]);
});

test('a repeated parameter gives its first value', () => {
  expect(
    readTextParam(resolveLink('tasks/new?text=a&text=b').params, 'text'),
  ).toBe('a');
});

test('no link throws, or opens the paywall or an editor that takes structured parameters', () => {
  const segment = fc.oneof(
    fc.constantFrom(
      'tasks',
      'new',
      'tools',
      'holidays',
      'Paywall',
      'CountdownEditor',
      '%',
      '%E4%B8',
      '..',
      '__proto__',
    ),
    fc.string({ unit: 'binary' }),
  );
  const link = fc
    .tuple(fc.array(segment, { maxLength: 4 }), segment, segment)
    .map(([segments, key, value]) => `${segments.join('/')}?${key}=${value}`);
  fc.assert(
    fc.property(link, path => {
      expect([
        'Paywall',
        'CountdownEditor',
        'ReviewEditor',
        'Legal',
      ]).not.toContain(resolveLink(path)?.name);
    }),
    { seed: 20270107, numRuns: 2000 },
  );
});
