export interface ShareSheet {
  /**
   * Offers a file under `FileSystem.cacheDirectory` to other apps. The system does not report
   * whether the file was sent, and the receiver may still read it after this resolves.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}
