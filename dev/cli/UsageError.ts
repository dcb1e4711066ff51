/** Invalid command-line input. Its message is printed unchanged. */
export class UsageError extends Error {}
