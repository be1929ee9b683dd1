import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { renderApp } from '../../../test/renderApp';
import PharmacyMap from '../../components/content/PharmacyMap';
import { findPosition } from '../../services/device/position';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'foodallergydiary', extra: {} }, executionEnvironment: 'bare' },
}));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: function MapView(props) {
      // Both native maps read `initialRegion` once.
      const [region] = require('react').useState(props.initialRegion);
      return <View testID="map" {...props} region={region} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
  };
});

const shop = (name, lat) => ({ id: name, name, addressLine: 'High Street', lat, lon: -71, stocks: ['a'] });
const RECIPE = { id: 'pear', title: 'Pear purée', ingredients: ['Pear'], steps: ['Blend'], allergenFree: [] };
const REPLIES = {
  // Not in order of distance, which is the phone's to find.
  pharmacies: {
    origin: { lat: 42.31, lon: -71, place: '02139, US' },
    pharmacies: [shop('Middle', 42.2), shop('North', 42.3), shop('South', 42.1)],
    products: [{ id: 'a', name: 'Formula A' }],
  },
  recipes: { recipes: [{ ...RECIPE, shareUrl: 'https://diary.example.com/r/pear' }] },
  tips: {
    tips: [
      {
        id: 'naps',
        title: 'Naps',
        bodyMarkdown: '[Read on](https://example.com/naps)\n\n[Run](tel:123)',
        minAgeWeeks: 0,
        maxAgeWeeks: 9,
        publishedAt: '2027-01-01T00:00:00Z',
      },
    ],
  },
};

const standAt = (latitude) =>
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude: -71 } });
const asked = () => fetch.mock.calls.map(([url]) => url.split('/api/')[1]);

async function listed() {
  await screen.findByText('Middle');
  return screen.getAllByText(/^(South|Middle|North|[\d.]+ (km|mi))$/).map(({ props }) => props.children);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  standAt(42.090_42);
  global.fetch = jest.fn(async (url) => ({
    ok: true,
    status: 200,
    headers: new Headers(),
    json: async () => REPLIES[/api\/(\w+)/.exec(url)[1]],
  }));
});

test('with location, the map and the list start from the phone, and the server learns only roughly where', async () => {
  await renderApp('pharmacies');
  expect(await listed()).toEqual(['South', '1.1 km', 'Middle', '12.2 km', 'North', '23.3 km']);
  expect(asked()).toEqual(['pharmacies?lat=42.09&lon=-71']);
  expect(screen.queryByLabelText('Postcode')).toBeNull();

  const map = screen.getByTestId('map');
  const markers = within(map)
    .getAllByTestId('marker')
    .map(({ props }) => props);
  expect(markers.map(({ title }) => title)).toEqual(['Searching from here', '1. South', '2. Middle', '3. North']);
  const { latitude, latitudeDelta } = map.props.region;
  for (const { coordinate } of markers)
    expect(Math.abs(coordinate.latitude - latitude)).toBeLessThan(latitudeDelta / 2);
});

test('the map is framed afresh when a saved list gives way to a new one', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  const origin = { lat: 42, lon: -71 };
  render(<PharmacyMap origin={origin} pharmacies={[shop('Saved', 50)]} />);
  screen.rerender(<PharmacyMap origin={origin} pharmacies={[shop('New', 42.2)]} />);
  expect(screen.getByTestId('map').props.region.latitude).toBeCloseTo(42.1);
});

test('offline, the saved list is sorted from where the phone is now', async () => {
  await renderApp('pharmacies');
  await listed();
  screen.unmount();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  standAt(42.3);
  await renderApp('pharmacies', {}, { units: 'imperial' });
  expect(await listed()).toEqual(['North', '0.0 mi', 'Middle', '6.9 mi', 'South', '13.8 mi']);
  expect(screen.getByText(/offline/)).toBeOnTheScreen();
});

test.each([
  [/Location is off/, () => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })],
  [/could not be found/, () => Location.getCurrentPositionAsync.mockRejectedValue(new Error('Services are off'))],
])('%s leads to the postcode field', async (reason, arrange) => {
  arrange();
  await renderApp('pharmacies');
  await screen.findByText(reason);
  fireEvent.changeText(screen.getByLabelText('Postcode'), ' 02139 ');
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  expect(await listed()).toEqual(['North', '1.1 km', 'Middle', '12.2 km', 'South', '23.4 km']);
  expect(asked()).toEqual([expect.stringMatching(/^pharmacies\?postcode=02139&country=[A-Z]{2}$/)]);
});

test('a fix that never comes counts as unavailable', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const position = findPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();
  expect(await position).toBe('unavailable');
});

test('without a Maps key, Android shows the list alone', async () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  await renderApp('pharmacies');
  await listed();
  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

test.each(['recipes/pear', 'r/pear'])('the link %s opens the recipe, and Share passes its link on', async (path) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp(path);
  await screen.findByRole('heading', { name: 'Pear purée' });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share' })));
  expect(share).toHaveBeenLastCalledWith({
    title: 'Pear purée',
    message: 'Pear purée\nhttps://diary.example.com/r/pear',
  });
});

test('a tip’s web link opens in the browser, and any other stays text', async () => {
  await renderApp('resources/naps');
  fireEvent.press(await screen.findByRole('link', { name: 'Read on' }));
  expect(openBrowserAsync.mock.lastCall[0]).toBe('https://example.com/naps');
  expect(screen.getByText('[Run](tel:123)')).toBeOnTheScreen();
});
