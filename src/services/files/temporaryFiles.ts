import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

/** On Android the share sheet can read files only under the cache directory. */
const getTemporaryDirectory = (): string => `${fs.dirs.CacheDir}/transfers`;

const deleteIfPresent = async (path: string): Promise<void> => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

/** Returns an unoccupied path for `fileName` that `deleteTemporaryFiles` covers. */
export const prepareTemporaryPath = async (
  fileName: string,
): Promise<string> => {
  const directory = getTemporaryDirectory();
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  const filePath = `${directory}/${fileName}`;
  await deleteIfPresent(filePath);
  return filePath;
};

export const deleteTemporaryFiles = (): Promise<void> =>
  deleteIfPresent(getTemporaryDirectory());
