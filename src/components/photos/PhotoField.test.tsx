import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { randomUUID } from 'node:crypto';
import { useState } from 'react';

import { PROJECT_CACHE, put } from '../../../test/standIns/native/disk';
import '../../i18n/i18n';
import { switchDiary } from '../../services/currentDiary';
import { photoFiles } from '../../services/device/photoFiles';
import PhotoField from './PhotoField';

const mockCamera = { props: null, takePictureAsync: jest.fn() };
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView(props) {
    mockCamera.props = props;
    require('react').useImperativeHandle(props.ref, () => mockCamera);
    return null;
  },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

/** A sideways HEIC as a picker reports it. Decoded, it is upright: 3000 wide and 4000 high. */
const sideways = (content = 'heic 3000x4000 GPS') => ({
  uri: put(`${PROJECT_CACHE}/ImagePicker/${randomUUID()}.heic`, content),
  width: 4000,
  height: 3000,
});

let diary;
let held;
const storedText = async (id) => Buffer.from(await photoFiles.read(diary.name, id)).toString();
const picking = (...assets) => launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

async function press(name) {
  const target = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(target));
}

async function showField({ ids = [], max = 5, beforeLeave } = {}) {
  function Form() {
    const [value, setValue] = useState(ids);
    return (
      <PhotoField label="Photos" ids={value} onChange={(next) => setValue((held = next))} {...{ max, beforeLeave }} />
    );
  }
  held = ids;
  render(<Form />);
  await act(async () => {});
}

beforeEach(async () => {
  jest.clearAllMocks();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  diary = await switchDiary(randomUUID());
});

// First, since the picker's pending result is read once in a launch.
test('a photo that was chosen while Android closed the app is offered, once', async () => {
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [sideways()] });
  await showField();
  expect(held).toEqual([]);
  await press('Add that photo');
  await waitFor(() => expect(held).toHaveLength(1));
  await showField();
  expect(screen.queryByText('Add that photo')).toBeNull();
});

test('a chosen photo is stored as an upright JPEG of 1600 px, after the draft is kept, and its source is erased', async () => {
  const source = sideways();
  const order = [];
  launchImageLibraryAsync.mockImplementation(async () => (order.push('picker'), { assets: [source] }));
  await showField({ beforeLeave: () => new Promise((kept) => setTimeout(() => kept(order.push('draft')), 20)) });
  await press('Choose photo');
  await screen.findByRole('button', { name: 'View photo 1 of 1' });
  expect(order).toEqual(['draft', 'picker']);
  expect(await storedText(held[0])).toBe('jpeg 1200x1600');
  expect(new File(source.uri).exists).toBe(false);
  expect(await photoFiles.list(diary.name)).toEqual(held);
});

test('the shutter waits for the camera, and a double tap takes one photo', async () => {
  mockCamera.takePictureAsync.mockImplementation(async () => sideways());
  await showField();
  await press('Take photo');
  const shutter = await screen.findByRole('button', { name: 'Take this photo' });
  expect(shutter).toBeDisabled();
  act(() => mockCamera.props.onCameraReady());
  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await screen.findByRole('button', { name: 'View photo 1 of 1' });
  expect(mockCamera.takePictureAsync).toHaveBeenCalledTimes(1);
  expect(await storedText(held[0])).toBe('jpeg 1200x1600');
});

test('a denied camera explains itself and links to Settings, and the library still works', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  picking(sideways());
  await showField();
  await press('Take photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(/needs the camera.*allow it in Settings/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Choose photo');
  await screen.findByRole('button', { name: 'View photo 1 of 1' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a denied library explains itself and links to Settings', async () => {
  launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));
  await showField();
  await press('Choose photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(/access to photos is turned off/);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a camera that does not start closes and says so', async () => {
  await showField();
  await press('Take photo');
  await screen.findByRole('button', { name: 'Take this photo' });
  act(() => mockCamera.props.onMountError());
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be started/);
  expect(screen.queryByRole('button', { name: 'Take this photo' })).toBeNull();
});

test.each([
  ['unreadable', () => sideways('broken'), /could not be read as a photo/],
  ['enormous', () => ({ ...sideways(), width: 40_000, height: 40_000 }), /over 50 MB or 120 megapixels/],
])('an %s picture is refused, and the one beside it is kept', async (_kind, bad, reason) => {
  picking(bad(), sideways());
  await showField();
  await press('Choose photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(reason);
  expect(held).toHaveLength(1);
});

test('a full device says so and adds nothing', async () => {
  jest.spyOn(photoFiles, 'write').mockRejectedValueOnce(new Error('No space left on device'));
  picking(sideways());
  await showField();
  await press('Choose photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(/free space/);
  expect(held).toEqual([]);
});

test('a picker that ignores the limit fills the field and no more', async () => {
  picking(sideways(), sideways());
  await showField({ ids: Array.from({ length: 4 }, () => randomUUID()) });
  await press('Choose photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(/room for 5/);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 1 }));
  expect(held).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Choose photo' })).toBeNull();
  await press('Remove photo 2');
  expect(held).toHaveLength(4);
});

test('a field for one photo replaces it, unless the picker is cancelled', async () => {
  const old = randomUUID();
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await showField({ ids: [old], max: 1 });
  await press('Choose photo');
  await act(async () => {});
  expect(held).toEqual([old]);
  picking(sideways());
  await press('Choose photo');
  await waitFor(() => expect(held).not.toContain(old));
  expect(held).toHaveLength(1);
});

test('a photo that has not arrived says so, and appears once its file is written', async () => {
  const id = randomUUID();
  await showField({ ids: [id] });
  expect(screen.getByText('Not on this device yet')).toBeVisible();
  await act(() => photoFiles.write(diary.name, id, Uint8Array.of(1)));
  expect(screen.queryByText('Not on this device yet')).toBeNull();
  expect(screen.getByLabelText('Photo 1 of 1')).toBeVisible();
});
