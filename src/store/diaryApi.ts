import { createApi, fakeBaseQuery, type skipToken } from '@reduxjs/toolkit/query/react';

import type { Reader, Table } from '../db/connection';
import { openedDiary } from '../services/currentDiary';

/** Queries over the local database. Each is tagged with the tables it reads, and runs again when one changes. */
export const diaryApi = createApi({
  reducerPath: 'diary',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['children', 'events', 'cards', 'reports', 'photos', 'drafts', 'facts', 'unreadable'] satisfies Table[],
  // A form must never open on an answer that a later write has outdated, and SQLite is quick to ask again.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Reads once, for a value that is not kept fresh. */
export const readDiary = <Result>(read: (sql: Reader) => Promise<Result>) =>
  openedDiary().then((diary) => diary.read(read));

/** Declares a live query and gives its RTK Query hook. `read` gives null, never undefined, for nothing. */
export function liveQuery<Result, Arg = void>(
  name: string,
  tables: Table[],
  read: (sql: Reader, arg: Arg) => Promise<Result>,
) {
  const { endpoints } = diaryApi.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.query<Result, Arg>({
        providesTags: tables,
        queryFn: (arg) =>
          readDiary((sql) => read(sql, arg)).then(
            (data) => ({ data }),
            (error: unknown) => ({ error: String(error) }),
          ),
      }),
    }),
  });
  const { useQuery } = endpoints[name]!;
  // Without the fetching flags, a screen is drawn again only when its answer changes.
  return function useLiveQuery(arg: Arg | typeof skipToken) {
    return useQuery(arg, { selectFromResult: ({ data, currentData, isError }) => ({ data, currentData, isError }) });
  };
}
