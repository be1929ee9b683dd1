import 'leaflet/dist/leaflet.css';
import './leafletControls.css';

import { control, divIcon, map as createMap, marker } from 'leaflet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../store/store';
import { palette, typeface } from '../../theme/tokens';
import Panel from '../ui/Panel';
import { regionOf, type PharmacyMapProps } from './mapProps';

const PIN = 'rounded-full border-2 border-sheet bg-ink text-center leading-[24px] text-on-action';
const ORIGIN = 'rounded-full border-2 border-sheet bg-bottle';
const GRID_LINE = `${palette.divider} 1px, transparent 1px`;

const groundStyle = {
  height: 280,
  fontFamily: typeface.semibold,
  background: `linear-gradient(${GRID_LINE}), linear-gradient(90deg, ${GRID_LINE}), ${palette.sheet}`,
  backgroundSize: '40px 40px',
};

/** Leaflet would read a string as HTML. */
const asText = (textContent: string) => Object.assign(document.createElement('span'), { textContent });

/** Shows bearing and distance on a plain ground: street tiles would need a hosted service. */
export default function PharmacyMap({ origin, pharmacies }: PharmacyMapProps) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const ground = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!ground.current) return;
    const map = createMap(ground.current, {
      attributionControl: false,
      scrollWheelZoom: false,
      zoomAnimation: false,
      zoomSnap: 0.1,
      maxZoom: 17,
    });
    const { latitude, longitude, latitudeDelta, longitudeDelta } = regionOf({ origin, pharmacies });
    const corner = (side: number): [number, number] => [
      latitude + side * latitudeDelta,
      longitude + side * longitudeDelta,
    ];
    map.fitBounds([corner(-0.5), corner(0.5)]);
    control.scale({ metric: units === 'metric', imperial: units === 'imperial' }).addTo(map);
    const here = divIcon({ className: ORIGIN, iconSize: [14, 14] });
    marker([origin.lat, origin.lon], { icon: here, keyboard: false, zIndexOffset: 1000 })
      .bindTooltip(asText(t('content:pharmacies.origin')))
      .addTo(map);
    pharmacies.forEach(({ lat, lon, name }, index) => {
      const icon = divIcon({ html: String(index + 1), className: PIN, iconSize: [28, 28] });
      // The list under the map says the same to a keyboard or screen reader.
      marker([lat, lon], { icon, keyboard: false, zIndexOffset: -100 * index })
        .bindTooltip(asText(name))
        .addTo(map);
    });
    return () => void map.remove();
  }, [origin, pharmacies, t, units]);

  return (
    <Panel flush>
      <div ref={ground} role="group" aria-label={t('content:pharmacies.map')} style={groundStyle} />
    </Panel>
  );
}
