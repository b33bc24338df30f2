import type { Position } from '@/domain/fuel/fuelStation';

export interface LocationSource {
  /** Prompts if the system still allows it. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Never prompts. Resolves to null when access is denied, location is off or it times out. */
  getPosition: () => Promise<Position | null>;
}
