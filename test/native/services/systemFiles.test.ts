import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { systemFiles } from '../../../src/services/files/systemFiles';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

jest.mock('react-native-blob-util', () => {
  const { existsSync, promises } = require('node:fs');
  return {
    fs: {
      dirs: {},
      exists: async (target: string) => existsSync(target),
      mkdir: promises.mkdir,
      mv: promises.rename,
      readFile: promises.readFile,
      stat: promises.stat,
      unlink: (target: string) => promises.rm(target, { recursive: true }),
      writeFile: promises.writeFile,
    },
  };
});

const BACKUP_TEXT = '{"title":"房租"}';

const mockPick = pick as jest.Mock;
const mockKeepLocalCopy = keepLocalCopy as jest.Mock;
const mockOpen = Share.open as jest.Mock;

let testDirectory: string;
let cacheDirectory: string;

const listCachedFiles = () =>
  readdirSync(cacheDirectory, { recursive: true, withFileTypes: true }).filter(
    entry => entry.isFile(),
  );

const pickTestFile = async (text: string, size: number | null) => {
  const uri = path.join(testDirectory, 'backup.txt');
  writeFileSync(uri, text);
  mockPick.mockResolvedValue([{ uri, size }]);
  return (await systemFiles.pickFile())!;
};

beforeEach(() => {
  jest.resetAllMocks();
  testDirectory = mkdtempSync(path.join(tmpdir(), 'cungui-files-'));
  cacheDirectory = path.join(testDirectory, '缓存 directory');
  mkdirSync(cacheDirectory);
  Object.assign(ReactNativeBlobUtil.fs.dirs, { CacheDir: cacheDirectory });
  mockKeepLocalCopy.mockImplementation(async ({ files: [file] }) => {
    const copyPath = path.join(cacheDirectory, file.fileName);
    copyFileSync(file.uri, copyPath);
    return [{ status: 'success', localUri: pathToFileURL(copyPath).href }];
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(testDirectory, { recursive: true });
});

describe('sharing', () => {
  it('shares text without treating a dismissal as an error', async () => {
    await systemFiles.shareText('26 岁');
    expect(mockOpen).toHaveBeenCalledWith({
      message: '26 岁',
      failOnCancel: false,
    });
  });

  it('shares a JSON file through its file URL', async () => {
    await systemFiles.shareJsonFile('寸晷 backup.json', BACKUP_TEXT);
    const [{ url, ...options }] = mockOpen.mock.lastCall;
    expect(options).toEqual({ type: 'application/json', failOnCancel: false });
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe(BACKUP_TEXT);
  });

  it('replaces an earlier export of the same name', async () => {
    await systemFiles.shareJsonFile('backup.json', BACKUP_TEXT);
    await systemFiles.shareJsonFile('backup.json', '{}');
    const [{ url }] = mockOpen.mock.lastCall;
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('{}');
  });
});

describe('pickFile', () => {
  it('reads the picked file as UTF-8', async () => {
    const file = await pickTestFile(BACKUP_TEXT, 18);
    expect(await file.readText()).toBe(BACKUP_TEXT);
  });

  it('reads null when the platform cannot decode the file', async () => {
    const file = await pickTestFile(BACKUP_TEXT, 18);
    jest.spyOn(ReactNativeBlobUtil.fs, 'readFile').mockResolvedValue(undefined);
    expect(await file.readText()).toBeNull();
  });

  it('reports the size without copying the file', async () => {
    const file = await pickTestFile('', 60_000_000);
    expect(file.sizeBytes).toBe(60_000_000);
    expect(mockKeepLocalCopy).not.toHaveBeenCalled();
  });

  it('measures a file whose provider reports no size', async () => {
    const file = await pickTestFile(BACKUP_TEXT, null);
    expect(file.sizeBytes).toBe(18);
  });

  it('resolves to null when the picker is dismissed', async () => {
    mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await systemFiles.pickFile()).toBeNull();
  });

  it('rejects on any other picker error', async () => {
    mockPick.mockRejectedValue(new Error('No presenter'));
    await expect(systemFiles.pickFile()).rejects.toThrow('No presenter');
  });

  it('rejects the read when the copy fails', async () => {
    const file = await pickTestFile(BACKUP_TEXT, 18);
    mockKeepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Disk full' },
    ]);
    await expect(file.readText()).rejects.toThrow('Disk full');
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes exports and copies of imports', async () => {
    await systemFiles.shareJsonFile('backup.json', BACKUP_TEXT);
    await (await pickTestFile(BACKUP_TEXT, 18)).readText();
    expect(listCachedFiles()).toHaveLength(2);
    await systemFiles.deleteTemporaryFiles();
    expect(listCachedFiles()).toHaveLength(0);
  });

  it('resolves when there are none', async () => {
    await expect(systemFiles.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
