import type {
  FileService,
  PickedFile,
} from '../../src/services/files/FileService';

export class MemoryFiles implements FileService {
  readonly sharedTexts: string[] = [];
  readonly temporaryFiles = new Map<string, string>();
  /** What the file picker returns. */
  pickedFile: PickedFile | null = null;

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareJsonFile(fileName: string, text: string) {
    this.temporaryFiles.set(fileName, text);
  }

  async pickFile() {
    return this.pickedFile;
  }

  async deleteTemporaryFiles() {
    this.temporaryFiles.clear();
  }
}
