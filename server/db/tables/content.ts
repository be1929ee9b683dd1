import type { CreateTables } from '../schema';

export type ContentTables = object;

export const createContentTables: CreateTables = async () => {};
