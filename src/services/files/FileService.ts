export type PickedFile = {
  sizeBytes: number;
  /** Reads the file as UTF-8. Invalid bytes give null on iOS and U+FFFD on Android. */
  readText(): Promise<string | null>;
};

export interface FileService {
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  shareText(text: string): Promise<void>;
  /** Writes a temporary JSON file and opens the share sheet for it. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Opens the system file picker. Resolves to null when it is dismissed. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}
