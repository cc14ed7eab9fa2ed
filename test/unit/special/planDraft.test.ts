import { getPlanDurationMs } from '../../../src/domain/special/phases';
import {
  buildPlan,
  createPlanDraft,
} from '../../../src/domain/special/planDraft';
import { MINUTE_MS } from '../../../src/domain/time/units';

const buildWith = (fields: object) =>
  buildPlan({ ...createPlanDraft('plan'), name: 'Focus', ...fields });

test('full-width digits and stray spaces are accepted', () => {
  expect(
    buildWith({
      name: ' 读书 ',
      workMin: '１８０',
      restMin: ' 60',
      cycles: '12 ',
    }),
  ).toEqual({
    ok: true,
    value: { id: 'plan', name: '读书', workMin: 180, restMin: 60, cycles: 12 },
  });
});

test.each([
  ['name', ' ', { code: 'required' }],
  ['name', '字'.repeat(41), { code: 'tooLong', max: 40 }],
  ['workMin', '181', { code: 'outOfRange', min: 1, max: 180 }],
  ['workMin', '2.5', { code: 'fractional' }],
  ['restMin', '0', { code: 'outOfRange', min: 1, max: 60 }],
  ['cycles', '13', { code: 'outOfRange', min: 1, max: 12 }],
  ['cycles', '', { code: 'notNumber' }],
])('%s "%s" is refused', (field, text, expectedError) => {
  expect(buildWith({ [field]: text })).toEqual({
    ok: false,
    error: { [field]: expectedError },
  });
});

test.each([
  [1, 25],
  [4, 115],
])('25/5 × %i lasts %i min, with no rest at the end', (cycles, minutes) => {
  expect(getPlanDurationMs({ workMin: 25, restMin: 5, cycles })).toBe(
    minutes * MINUTE_MS,
  );
});
