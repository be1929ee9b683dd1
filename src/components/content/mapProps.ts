import type { Pharmacy, Point } from '../../../domain/content/schemas';

export interface PharmacyMapProps {
  origin: Point;
  /** Nearest first. */
  pharmacies: Pharmacy[];
}

const FRAMED = 4;
const MARGIN = 1.4;
const LEAST_SPAN = 0.01;

/** The part of the map that holds the origin and the nearest few pharmacies. */
export function regionOf({ origin, pharmacies }: PharmacyMapProps) {
  const extent = (axis: keyof Point, widest: number) => {
    const values = [origin, ...pharmacies.slice(0, FRAMED)].map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.min(widest, Math.max(LEAST_SPAN, (most - least) * MARGIN))] as const;
  };
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [extent('lat', 170), extent('lon', 350)];
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
