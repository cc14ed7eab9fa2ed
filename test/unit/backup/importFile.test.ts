import { MAX_BACKUP_BYTES } from '../../../src/domain/backup/backupFormat';
import { pickBackup } from '../../../src/redux/thunks/backup';
import { FORMAT_1_TEXT, toBackupText } from '../../support/backups';
import { createOneOffTask } from '../../support/builders';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { importContents, pickContents } from './support/appBackups';

const FORMAT_1_BYTES = Buffer.from(FORMAT_1_TEXT);
const NON_ASCII_PATTERN = /[^\n -~]/g;

const escapeCharacter = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

const createTask = (id: string, title = id) => ({
  id,
  title,
  mode: 'once',
  at: '2027-01-08T09:00:00+08:00',
});

let app: TestApp;

beforeEach(async () => {
  app = await launchTestApp({ tasks: [createOneOffTask()] });
});

test.each([
  ['a byte-order mark', `\ufeff${FORMAT_1_TEXT}`],
  ['CRLF line ends', FORMAT_1_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(FORMAT_1_TEXT), null, '\t')],
  ['escaped text', FORMAT_1_TEXT.replace(NON_ASCII_PATTERN, escapeCharacter)],
])('reads the same data from a file with %s', async (_, text) => {
  const { value } = await pickContents(app, FORMAT_1_TEXT);

  expect(await pickContents(app, text)).toEqual({ ok: true, value });
});

describe('a wrong encoding', () => {
  /** The title's bytes are 开会 in GBK. */
  const gbkText = toBackupText({
    tasks: [createTask('a', '\xbf\xaa\xbb\xe1')],
  });

  test.each([
    ['GBK', 'notUtf8', Buffer.from(gbkText, 'latin1')],
    ['UTF-16', 'notUtf8', Buffer.from(`\ufeff${FORMAT_1_TEXT}`, 'utf16le')],
    ['unmarked UTF-16', 'notUtf8', Buffer.from(toBackupText({}), 'utf16le')],
    [
      'UTF-8 opened as GBK',
      'garbledText',
      new TextDecoder('gbk').decode(FORMAT_1_BYTES).replace(/\ufffd"?/g, '?'),
    ],
    ['double UTF-8', 'garbledText', FORMAT_1_BYTES.toString('latin1')],
    [
      'lossy ASCII',
      'garbledText',
      FORMAT_1_TEXT.replace(NON_ASCII_PATTERN, '?'),
    ],
  ])('%s is refused with code %s', async (_, code, contents) => {
    expect((await pickContents(app, contents)).error).toEqual({ code });
  });

  test('is reported when the system returns no text', async () => {
    app.files.pickedFile = { sizeBytes: 10, readText: async () => null };

    expect((await app.dispatch(pickBackup())).error.code).toBe('notUtf8');
  });

  test('is not reported for a file cut off inside a character', async () => {
    const bytes = FORMAT_1_BYTES.subarray(0, FORMAT_1_BYTES.indexOf('期') + 2);

    expect((await pickContents(app, bytes)).error.code).toBe('notJson');
  });
});

test('refuses a file over 50 MB without reading it', async () => {
  const readText = jest.fn();
  app.files.pickedFile = { sizeBytes: MAX_BACKUP_BYTES + 1, readText };

  expect((await app.dispatch(pickBackup())).error.code).toBe('tooLarge');
  expect(readText).not.toHaveBeenCalled();
});

test('reads a file of exactly 50 MB', async () => {
  const readText = async () => FORMAT_1_TEXT;
  app.files.pickedFile = { sizeBytes: MAX_BACKUP_BYTES, readText };

  expect((await app.dispatch(pickBackup())).ok).toBe(true);
});

test('reports a file that cannot be read', async () => {
  const readText = () => Promise.reject(new Error('Injected read failure'));
  app.files.pickedFile = { sizeBytes: 10, readText };

  expect((await app.dispatch(pickBackup())).error.code).toBe('unreadable');
});

test('treats a dismissed picker as no error', async () => {
  expect(await app.dispatch(pickBackup())).toEqual({ ok: true, value: null });
});

test('writes nothing before the confirmation', async () => {
  const expectedValues = new Map(app.storage.values);

  await pickContents(app, FORMAT_1_TEXT);

  expect(app.storage.values).toEqual(expectedValues);
});

test('replaces the reminders of the previous data', async () => {
  await importContents(app, toBackupText({ tasks: [createTask('Imported')] }));

  expect(await app.listPending()).toEqual(['2027-01-08 09:00 Imported']);
});

test('keeps and schedules records over the free limit', async () => {
  const tasks = Array.from({ length: 15 }, (_, index) =>
    createTask(`t${index}`),
  );

  await importContents(app, toBackupText({ tasks }));

  expect(await app.listPending()).toHaveLength(15);
});

test('ignores an entitlement, a location and diagnostics in the file', async () => {
  const foreignFields = {
    isVip: true,
    entitlement: { isVip: true, lastCheckedAt: '2027-01-07T08:00:00+08:00' },
    sunTimes: { date: '2027-01-07', lat: 31.23, lng: 121.47 },
    diagnostics: [{ at: 0, code: 'storeFailed', routeName: null }],
  };

  const result = await importContents(
    app,
    toBackupText({ ...foreignFields, settings: foreignFields }),
  );

  expect(result.ok).toBe(true);
  expect(app.getState().device).toMatchObject({
    diagnostics: [],
    entitlement: { isVip: false },
    sunTimes: null,
  });
  expect([...app.storage.values.values()].join()).not.toMatch(
    /"isVip":true|31\.23|storeFailed/,
  );
});
