import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Image, PixelRatio, Platform, Text } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { Provider } from 'react-redux';

import { fullest, usual } from '../../../test/cardSamples';
import { phoneRegion } from '../../../test/standIns/expoLocalization';
import { saveFile, shareFile, sweepSharedFiles } from '../../services/device/share';
import { cardSheet } from '../../services/documents/cardSheet';
import { pageSource } from '../../services/documents/paperDocument';
import { usePhotoUri } from '../../store/photos';
import { store } from '../../store/store';
import CardSharePanel from './CardSharePanel';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('../../store/photos', () => ({ usePhotoUri: jest.fn() }));
jest.mock('../../services/device/portrait', () => ({ squarePortrait: async () => 'data:image/jpeg;base64,AAAA' }));

const PHOTO_ID = '0a1b2c3d-0000-4000-8000-000000000001';
const A_FILE = { name: 'a.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) };

function temporaryFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

beforeEach(() => {
  jest.clearAllMocks();
  phoneRegion.regionCode = 'GB';
  usePhotoUri.mockReturnValue(null);
  shareAsync.mockResolvedValue(undefined);
  printAsync.mockResolvedValue(undefined);
  printToFileAsync.mockImplementation(async () => ({ uri: temporaryFile('5f3a.pdf', 'the pdf') }));
  captureRef.mockImplementation(async () => {
    const uri = temporaryFile('shot.png', 'the png');
    return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  });
});

async function showPanel({ card, child } = usual(), beforeShare = async () => card) {
  const onShared = jest.fn();
  render(
    <Provider store={store}>
      <CardSharePanel card={card} child={child} beforeShare={beforeShare} onShared={onShared} />
    </Provider>,
  );
  await act(async () => {});
  return onShared;
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const stage = () => screen.getByTestId('card-stage', { includeHiddenElements: true });
const someFrames = () => act(() => new Promise((resolve) => setTimeout(resolve, 100)));

async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { name: decodeURIComponent(uri.split('/').at(-1)), mimeType, content: await new File(uri).text() };
}

test('the image is captured once it is laid out and its photo has loaded, whatever the system font', async () => {
  usePhotoUri.mockReturnValue('file:///photo.jpg');
  const onShared = await showPanel(usual({ photoId: PHOTO_ID }));
  await press('Share image');
  expect(stage()).toHaveProp('collapsable', false);
  expect(stage()).toHaveStyle({ backgroundColor: '#ffffff', width: 1200 / PixelRatio.get() });
  const sized = stage()
    .findAllByType(Text)
    .filter(({ props }) => props.style.fontSize);
  expect(new Set(sized.map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));

  fireEvent(stage(), 'layout');
  await someFrames();
  expect(captureRef).not.toHaveBeenCalled();
  act(() => stage().findByType(Image).props.onLoad());
  await someFrames();

  expect(captureRef.mock.calls[0][1]).toEqual({ format: 'png', result: 'tmpfile', useRenderInContext: true });
  expect(await sharedFile()).toEqual({
    name: 'Ada allergy card - Nursery.png',
    mimeType: 'image/png',
    content: 'the png',
  });
  expect(onShared).toHaveBeenCalledTimes(1);
});

test.each([
  ['GB', 595, 842],
  ['US', 612, 792],
])(
  'the PDF in %s has its paper, both kinds of margin, no text zoom and a readable name',
  async (region, width, height) => {
    phoneRegion.regionCode = region;
    const sample = usual({ title: 'Nursery / Mon: "A"' }, { name: 'Zoë' });
    await showPanel(sample);
    await press('Share PDF');
    expect(await sharedFile()).toEqual({
      name: 'Zoë allergy card - Nursery Mon A.pdf',
      mimeType: 'application/pdf',
      content: 'the pdf',
    });
    const html = pageSource(cardSheet({ ...sample, layout: 'carer', units: 'metric' }).document());
    const margins = { top: 36, right: 36, bottom: 36, left: 36 };
    expect(printToFileAsync).toHaveBeenCalledWith({ html, width, height, margins, textZoom: 100 });
    expect(html).toContain(`size: ${width}pt ${height}pt; margin: 36pt`);
    expect(new File(Paths.cache, '5f3a.pdf').exists).toBe(false);
  },
);

test('Print sends the PDF, and closing its dialog is no failure', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await showPanel();
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(await new File(printAsync.mock.lastCall[0].uri).text()).toBe('the pdf');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failure says why, and Retry shares the file', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  const onShared = await showPanel();
  await press('Share PDF');
  expect(await screen.findByRole('alert')).toHaveTextContent('The PDF could not be shared. No space left on device');
  expect(onShared).not.toHaveBeenCalled();
  await press('Retry');
  expect((await sharedFile()).content).toBe('the pdf');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('what is shared is the card that beforeShare gives, or nothing', async () => {
  const sample = usual();
  const changed = { ...sample.card, allergens: ['Peanut', 'Sesame'] };
  await showPanel(sample, jest.fn().mockResolvedValueOnce(null).mockResolvedValue(changed));
  await press('Share PDF');
  expect(printToFileAsync).not.toHaveBeenCalled();
  await press('Share PDF');
  await sharedFile();
  expect(printToFileAsync.mock.lastCall[0].html).toContain('Sesame');
});

test('allergens that overflow a wallet card cannot be shared as one', async () => {
  await showPanel(fullest());
  await press('Wallet');
  expect(screen.queryByRole('button', { name: 'Share image' })).toBeNull();
  await press('Use Carer instead');
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

test('one sheet opens at a time, and its file stays until the next launch', async () => {
  let close;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (close = resolve)));
  const first = shareFile(A_FILE);
  expect(await shareFile(A_FILE)).toBe(false);
  close();
  expect(await first).toBe(true);
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(file.exists).toBe(true);
  sweepSharedFiles();
  expect(file.exists).toBe(false);
});

test('a file is saved through the share sheet on iOS, and to a chosen folder on Android', async () => {
  const folder = new Directory(Paths.document);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  expect(await saveFile(A_FILE)).toBe(true);
  const saved = Platform.OS === 'ios' ? new File(shareAsync.mock.lastCall[0]) : new File(folder, 'a.pdf');
  expect([...(await saved.bytes())]).toEqual([1]);
});
