import type { CreateTables } from '../schema';

export type AuthTables = object;

export const createAuthTables: CreateTables = async () => {};
