// On a phone the store installs releases, and the system never clears an app's documents.

/** Starts a release that an earlier visit downloaded, unless the user has already begun. */
export const startWaitingRelease = async (): Promise<void> => undefined;

/** Keeps the app usable offline, and tells when a new release has been downloaded. */
export const watchReleases = async (_onDownloaded: () => void): Promise<void> => undefined;

/** Asks that the diary is not cleared when the device runs short of space. */
export const askToKeepStorage = async (): Promise<unknown> => undefined;
