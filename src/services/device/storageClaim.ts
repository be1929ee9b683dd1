export type StorageObstacle = 'otherTab' | 'insecure';

/** Resolves once this copy of the app alone may use the database. A phone runs only one. */
export const claimStorage = async (_onObstacle: (obstacle: StorageObstacle) => void): Promise<void> => {};

/** Resolves once a database can be opened, which on a phone it always can. */
export const startStorage = async (): Promise<void> => {};
