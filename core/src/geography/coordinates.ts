export interface Coordinates {
  latitude: number;
  longitude: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latitudeDelta = toRadians(destination.latitude - origin.latitude);
  const longitudeDelta = toRadians(destination.longitude - origin.longitude);
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(toRadians(origin.latitude)) *
      Math.cos(toRadians(destination.latitude)) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing in degrees clockwise from true north, in [0, 360). */
export function calculateBearing(origin: Coordinates, destination: Coordinates): number {
  const originLatitude = toRadians(origin.latitude);
  const destinationLatitude = toRadians(destination.latitude);
  const longitudeDelta = toRadians(destination.longitude - origin.longitude);
  const east = Math.sin(longitudeDelta) * Math.cos(destinationLatitude);
  const north =
    Math.cos(originLatitude) * Math.sin(destinationLatitude) -
    Math.sin(originLatitude) * Math.cos(destinationLatitude) * Math.cos(longitudeDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** The position `distanceKm` along the great circle that leaves `origin` at `bearing` degrees. */
export function calculateDestination(
  origin: Coordinates,
  bearing: number,
  distanceKm: number,
): Coordinates {
  const originLatitude = toRadians(origin.latitude);
  const centralAngle = distanceKm / EARTH_RADIUS_KM;
  const latitudeSine =
    Math.sin(originLatitude) * Math.cos(centralAngle) +
    Math.cos(originLatitude) * Math.sin(centralAngle) * Math.cos(toRadians(bearing));
  const longitudeDelta = Math.atan2(
    Math.sin(toRadians(bearing)) * Math.sin(centralAngle) * Math.cos(originLatitude),
    Math.cos(centralAngle) - Math.sin(originLatitude) * latitudeSine,
  );
  return {
    latitude: toDegrees(Math.asin(latitudeSine)),
    longitude: ((origin.longitude + toDegrees(longitudeDelta) + 540) % 360) - 180,
  };
}

/** The positions `radiusKm` north, east, south and west of `center`. */
export function listCardinalPoints(center: Coordinates, radiusKm: number): Coordinates[] {
  return [0, 90, 180, 270].map(bearing => calculateDestination(center, bearing, radiusKm));
}
