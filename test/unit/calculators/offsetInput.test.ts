import {
  parseOffsetAmount,
  splitOffsetSign,
} from '../../../src/domain/calculators/offsetInput';

describe('offset input', () => {
  it.each([
    ['30', 'after', 30],
    ['30', 'before', -30],
    ['-30', 'after', -30],
    ['-30', 'before', -30],
    ['+30', 'before', 30],
    [' －３０ ', 'after', -30],
  ] as const)(
    'reads "%s" with the direction %s as %i',
    (text, direction, value) => {
      expect(parseOffsetAmount(splitOffsetSign(text, direction))).toEqual({
        ok: true,
        value,
      });
    },
  );

  it.each([
    ['1.5', 'fractional'],
    ['ten', 'notNumber'],
  ])('rejects "%s" with %s', (text, code) => {
    expect(parseOffsetAmount(splitOffsetSign(text, 'after'))).toEqual({
      ok: false,
      error: { code },
    });
  });
});
