import type { Point } from './schemas';

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_MILE = 1.609344;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const KM_PER_DEGREE_OF_LATITUDE = radians(1) * EARTH_RADIUS_KM;

/** The point on a sphere of radius 1. Straight lines between these rank as distances over the ground do. */
export function onSphere({ lat, lon }: Point): { x: number; y: number; z: number } {
  const ring = Math.cos(radians(lat));
  return { x: ring * Math.cos(radians(lon)), y: ring * Math.sin(radians(lon)), z: Math.sin(radians(lat)) };
}

/** As the crow flies. */
export function distanceKm(from: Point, to: Point): number {
  const [a, b] = [onSphere(from), onSphere(to)];
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z) / 2));
}

export const nearestFirst = <Place extends Point>(origin: Point, places: Place[]): (Place & { km: number })[] =>
  places.map((place) => ({ ...place, km: distanceKm(origin, place) })).sort((a, b) => a.km - b.km);

/** To about 100 m: enough to choose the nearest pharmacies, without naming a house. */
export const coarse = ({ lat, lon }: Point): Point => ({ lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) });
