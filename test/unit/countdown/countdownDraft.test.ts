import {
  buildCountdown,
  createCountdownDraft,
} from '../../../src/domain/countdown/countdownDraft';
import { createCountdown } from '../../support/builders';
import { createTime } from '../../support/time';

const buildFromFields = (fields: object) =>
  buildCountdown(createCountdown(fields), undefined, createTime());

describe('buildCountdown', () => {
  it('requires a title and a date', () => {
    expect(
      buildCountdown(
        createCountdownDraft('id', { title: '　' }),
        undefined,
        createTime(),
      ),
    ).toEqual({
      ok: false,
      error: { title: { code: 'required' }, targetDate: { code: 'required' } },
    });
  });

  it('accepts 40 code points after trimming', () => {
    const title = '🎂'.repeat(40);
    expect(buildFromFields({ title: ` ${title} ` })).toMatchObject({
      value: { title },
    });
  });

  it('rejects 41 code points', () => {
    expect(buildFromFields({ title: '考'.repeat(41) })).toMatchObject({
      error: { title: { code: 'tooLong', max: 40 } },
    });
  });

  it.each([
    ['2101-01-01', 'gregorian'],
    ['1899-12-31', 'gregorian'],
    ['1900-01-30', 'lunar'],
  ])('rejects %s in the %s calendar', (targetDate, calendar) => {
    expect(buildFromFields({ targetDate, calendar })).toMatchObject({
      error: { targetDate: { code: 'unsupportedDate' } },
    });
  });

  it('keeps the creation time of an edited countdown', () => {
    const existing = createCountdown({ createdAt: 1 });
    expect(buildCountdown(existing, existing, createTime())).toMatchObject({
      value: { createdAt: 1 },
    });
  });
});
