export interface Device {
  appVersion: string;
  /** True for tablet hardware, even in a narrow window. */
  isTablet: boolean;
  /** ISO 639 codes of the user's languages, most preferred first. */
  languageCodes: string[];
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Reports each move between foreground and background, until the returned function is called. */
  watchForeground(listener: (isForeground: boolean) => void): () => void;
}
