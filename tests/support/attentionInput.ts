import type { AttentionInput } from '@/domain/home/attentionItem';
import { createOwnedProfile } from './profiles';

/** By default, one owned car with ID `car` and no other records. */
export function createAttentionInput(overrides: Partial<AttentionInput>): AttentionInput {
  return {
    profiles: [createOwnedProfile()],
    documents: [],
    serviceSchedules: [],
    dismissals: [],
    ...overrides,
  };
}
