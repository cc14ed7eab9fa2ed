import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { PickedFile } from './FileService';
import { prepareTemporaryPath } from './temporaryFiles';

const { fs } = ReactNativeBlobUtil;

const COPY_FILE_NAME = 'picked-file';

/** Any file type is offered, because chat apps rename files and change their type. */
const pickDocument = async () => {
  try {
    const [pickedDocument] = await pick({ mode: 'import' });
    return pickedDocument;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

/** A picked `uri` can belong to a content provider, so it is read through a copy. */
const copyToTemporaryFile = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  const temporaryPath = await prepareTemporaryPath(COPY_FILE_NAME);
  await fs.mv(copyPath, temporaryPath);
  return temporaryPath;
};

export const pickFile = async (): Promise<PickedFile | null> => {
  const pickedDocument = await pickDocument();
  if (pickedDocument === null) {
    return null;
  }
  // Copying is deferred so that a file can be refused by its size alone.
  let localPath: Promise<string> | undefined;
  const getLocalPath = () =>
    (localPath ??= copyToTemporaryFile(pickedDocument.uri));
  const size =
    pickedDocument.size ?? (await fs.stat(await getLocalPath())).size;
  return {
    sizeBytes: Number(size),
    readText: async () =>
      (await fs.readFile(await getLocalPath(), 'utf8')) ?? null,
  };
};
