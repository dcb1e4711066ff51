export interface PickedDocument {
  /** The name that the user saw. It is untrusted text: never use it in a path. */
  name: string;
  /** Null if the document provider does not report a size. */
  byteLength: number | null;
  /** Copies the document into an existing directory of the app. */
  copyTo(targetPath: string): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies a file to a location that the user picks. Resolves to false if the user cancels. */
  saveDocument(sourcePath: string, mimeType: string): Promise<boolean>;
}
