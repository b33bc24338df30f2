interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6_371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(destination.lon - origin.lon) / 2) ** 2;
  const longitudeScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm));
}
