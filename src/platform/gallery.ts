export interface Gallery {
  /** Resolves to paths of temporary image files, or to an empty list if the user cancels. */
  pickImages(): Promise<string[]>;
}
