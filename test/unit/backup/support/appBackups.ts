import {
  createBackupText,
  pickBackup,
  replaceUserData,
} from '../../../../src/redux/thunks/backup';
import type { TestApp } from '../../../support/TestApp';

export const exportText = async (app: TestApp): Promise<string> =>
  (await app.dispatch(createBackupText())).value;

/** The export with each list ordered by id, since storage does not keep the order. */
export const readSortedExport = async (app: TestApp) => {
  const backup = JSON.parse(await exportText(app));
  for (const list of Object.values(backup).filter(Array.isArray)) {
    list.sort((first, second) => (first.id < second.id ? -1 : 1));
  }
  return backup;
};

export const pickContents = (app: TestApp, contents: string | Buffer) => {
  const bytes = Buffer.from(contents);
  app.files.pickedFile = {
    sizeBytes: bytes.length,
    readText: async () => bytes.toString('utf8'),
  };
  return app.dispatch(pickBackup());
};

/** Picks the file and confirms its preview. */
export const importContents = async (
  app: TestApp,
  contents: string | Buffer,
) => {
  const picked = await pickContents(app, contents);
  return picked.ok ? app.dispatch(replaceUserData(picked.value)) : picked;
};
