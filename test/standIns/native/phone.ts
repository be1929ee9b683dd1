import { files, isAndroid } from './disk';

const fresh = () => ({
  /** What the share sheet was given: `{ name, mimeType, bytes }`. */
  shared: [],
  /** A promise that holds the share sheet open. */
  sheetCloses: undefined,
  /** The PDFs that the print dialog was given. */
  printed: [],
  cancelsPrinting: false,
  /** An error for the next PDF, or 'empty'. */
  nextPdf: undefined,
  /** What the user picks, or null to cancel. A document is `{ name, bytes }`. */
  chosenFolder: 'content://com.android.externalstorage.documents/tree/primary%3ADocuments',
  chosenDocument: null,
});

/** What the user does in the system's own dialogs, and what reaches them. */
export const phone = fresh();

export function resetPhone() {
  for (const { path } of inChosenFolder()) files.delete(path);
  Object.assign(phone, fresh());
}

const inChosenFolder = () =>
  [...files]
    .filter(([path]) => path.startsWith(`${fresh().chosenFolder}/`))
    .map(([path, bytes]) => ({ path, name: decodeURIComponent(path.split('/').at(-1)), bytes }));

/** The files that the user has kept: in a folder on Android, and through the share sheet on iOS. */
export const savedFiles = () => (isAndroid ? inChosenFolder() : phone.shared);
