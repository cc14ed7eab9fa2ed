import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileService } from './FileService';
import { pickFile } from './pickFile';
import { deleteTemporaryFiles, prepareTemporaryPath } from './temporaryFiles';

const shareText = async (text: string): Promise<void> => {
  await Share.open({ message: text, failOnCancel: false });
};

/** The file is kept, because the receiving app can read it after the sheet closes. */
const shareJsonFile = async (fileName: string, text: string): Promise<void> => {
  const filePath = await prepareTemporaryPath(fileName);
  await ReactNativeBlobUtil.fs.writeFile(filePath, text, 'utf8');
  await Share.open({
    url: `file://${encodeURI(filePath)}`,
    type: 'application/json',
    failOnCancel: false,
  });
};

export const systemFiles: FileService = {
  shareText,
  shareJsonFile,
  pickFile,
  deleteTemporaryFiles,
};
