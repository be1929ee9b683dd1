// A phone's storage as Expo Go shows it to one project, which is the strictest place that the app runs in.
import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const APP = isAndroid ? '/data/user/0/host.exp.exponent' : '/var/mobile/Containers/Data/Application/GO';
const PROJECT = `ExperienceData/${isAndroid ? '%40anonymous%2Fdiary' : '@anonymous/diary'}`;

export const PROJECT_CACHE = `${APP}/cache/${PROJECT}`;
export const PROJECT_FILES = `${APP}/files/${PROJECT}`;
/** Where a library writes that asks Android for the cache folder, and not Expo. No Expo module may touch it. */
export const SYSTEM_CACHE = isAndroid ? `${APP}/cache` : PROJECT_CACHE;

/** Bytes by path. A document of another Android app has its `content://` URI for a path. */
export const files = new Map();
export const folders = new Set([PROJECT_CACHE, PROJECT_FILES]);

export const refusal = (code, message) => Object.assign(new Error(message), { code });

export const isContent = (uri) => uri.startsWith('content://');
export const uriOf = (path) => (isContent(path) ? path : `file://${path.split('/').map(encodeURIComponent).join('/')}`);

/** What `java.net.URI` takes in a path, which is how expo-file-system opens a file on Android. */
const JAVA_PATH = /^([\w\-!.~'()*,;:$&+=/@]|%[\da-f]{2}|[^\p{ASCII}\p{Cc}\p{Z}])*$/iu;

export function pathOf(uri) {
  const bare = uri.replace(/\/$/, '');
  if (isContent(bare)) return bare;
  if (!bare.startsWith('file:///')) throw refusal('ERR_UNEXPECTED', `URI is not absolute: ${uri}`);
  if (isAndroid && !JAVA_PATH.test(bare)) throw refusal('ERR_UNEXPECTED', `Illegal character in path: ${uri}`);
  return decodeURIComponent(bare.slice('file://'.length));
}

export const isAllowed = (path) =>
  isContent(path) || [PROJECT_CACHE, PROJECT_FILES].some((folder) => `${path}/`.startsWith(`${folder}/`));

export function allowedPath(uri) {
  const path = pathOf(uri);
  if (!isAllowed(path)) throw refusal('ERR_INVALID_PERMISSION', `Missing permission for ${path}`);
  return path;
}

export function read(path) {
  if (!files.has(path)) throw refusal('ERR_UNEXPECTED', `No such file: ${path}`);
  return files.get(path);
}

/** Native code's own write, which no permission is asked for. Gives the file's URI. */
export function put(path, content) {
  files.set(path, Buffer.from(content));
  return uriOf(path);
}
