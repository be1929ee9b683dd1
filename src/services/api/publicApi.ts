import { serverUrl } from '../device/serverUrl';
import { createApi } from './client';

/** For calls that need no account. Those that do go through `currentSession()`. */
export const publicApi = createApi({ baseUrl: serverUrl, fetch: (url, init) => fetch(url, init) });
