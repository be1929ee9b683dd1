import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { Point } from '../../../domain/content/schemas';
import { palette } from '../../theme/tokens';
import Panel from '../ui/Panel';
import { regionOf, type PharmacyMapProps } from './mapProps';

const coordinateOf = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

export default function PharmacyMap({ origin, pharmacies }: PharmacyMapProps) {
  const { t } = useTranslation();
  // Google's map crashes an Android build that has no key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) return null;
  const region = regionOf({ origin, pharmacies });
  return (
    <Panel flush className="h-[280px]">
      <MapView
        // A map reads its initial region once.
        key={JSON.stringify(region)}
        aria-label={t('content:pharmacies.map')}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
      >
        <Marker coordinate={coordinateOf(origin)} title={t('content:pharmacies.origin')} pinColor={palette.bottle} />
        {pharmacies.map((pharmacy, index) => (
          <Marker
            key={pharmacy.id}
            coordinate={coordinateOf(pharmacy)}
            title={`${index + 1}. ${pharmacy.name}`}
            description={pharmacy.addressLine}
          />
        ))}
      </MapView>
    </Panel>
  );
}
