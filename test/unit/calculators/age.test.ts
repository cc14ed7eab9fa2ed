import { calculateAge } from '../../../src/domain/calculators/age';
import { fromIsoDate } from '../../../src/domain/time/dayNumber';

const calculateAgeOn = (today: string, birthDate: string) =>
  calculateAge(fromIsoDate(birthDate), fromIsoDate(today));

describe('calculateAge', () => {
  it('acceptance check 8: describes a birth on 2000-01-20', () => {
    expect(calculateAgeOn('2027-01-07', '2000-01-20')).toEqual({
      ok: true,
      value: {
        birthDay: fromIsoDate('2000-01-20'),
        lunarBirthDate: { year: 1999, month: 12, day: 14, isLeapMonth: false },
        duration: { years: 26, months: 11, days: 18 },
        nominalAge: 28,
        stemBranch: { stem: 'ji', animal: 'rabbit' },
        starSign: 'aquarius',
        nextBirthday: fromIsoDate('2027-01-20'),
        nextLunarBirthday: fromIsoDate('2027-01-21'),
      },
    });
  });

  it.each([
    ['2000-01-20', '2027-01-19', 26],
    ['2000-01-20', '2027-01-20', 27],
    ['2000-02-29', '2027-02-27', 26],
    ['2000-02-29', '2027-02-28', 27],
    ['2000-02-29', '2028-02-28', 27],
    ['2000-02-29', '2028-02-29', 28],
  ])(
    'gives a birth on %s, on %s, the full age %i',
    (birthDate, today, years) => {
      expect(calculateAgeOn(today, birthDate)).toMatchObject({
        value: { duration: { years } },
      });
    },
  );

  it.each([
    ['2027-02-05', 28],
    ['2027-02-06', 29],
  ])(
    'raises the nominal age at Spring Festival (%s: %i)',
    (today, nominalAge) => {
      expect(calculateAgeOn(today, '2000-01-20')).toMatchObject({
        value: { nominalAge },
      });
    },
  );

  it("puts a newborn's next birthday a year ahead", () => {
    expect(calculateAgeOn('2027-01-07', '2027-01-07')).toMatchObject({
      value: { nominalAge: 1, nextBirthday: fromIsoDate('2028-01-07') },
    });
  });

  it.each([
    ['2027-01-08', 'futureBirthDate'],
    ['1900-01-30', 'outOfRange'],
  ])('rejects a birth on %s with %s', (birthDate, error) => {
    expect(calculateAgeOn('2027-01-07', birthDate)).toEqual({
      ok: false,
      error,
    });
  });
});
