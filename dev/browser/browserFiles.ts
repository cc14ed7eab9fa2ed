import type { FileService } from '../../src/services/files/FileService';
import { Listeners } from '../standIns/Listeners';

/** Text that the app sent to the share sheet. */
export const sharedTexts = new Listeners<string>();

const temporaryUrls: string[] = [];

export const browserFiles: FileService = {
  shareText: text => sharedTexts.emit(text),

  shareJsonFile: async (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    link.download = fileName;
    link.click();
    temporaryUrls.push(link.href);
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { sizeBytes: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),

  deleteTemporaryFiles: async () => {
    temporaryUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
