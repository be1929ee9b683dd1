import type { CreateTables } from '../schema';

export type ReportTables = object;

export const createReportTables: CreateTables = async () => {};
