import type { Position } from '@/domain/fuel/fuelStation';
import type { LocationSource } from '@/services/locationSource';

const ALCALA_POSITION: Position = { lat: 40.482, lon: -3.364, isApproximate: false };

export interface FakeLocationSource extends LocationSource {
  position: Position | null;
  isPermissionDenied: boolean;
}

export function createFakeLocationSource(): FakeLocationSource {
  const source: FakeLocationSource = {
    position: ALCALA_POSITION,
    isPermissionDenied: false,
    hasPermission: async () => !source.isPermissionDenied,
    requestPermission: async () => !source.isPermissionDenied,
    getPosition: async () => (source.isPermissionDenied ? null : source.position),
  };
  return source;
}
