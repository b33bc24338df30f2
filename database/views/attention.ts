import type { AttentionInput } from '@/domain/home/attentionItem';
import { selectCarProfiles } from '../cars';
import type { Database } from '../connection';
import { selectDismissals } from '../dismissals';
import { selectDocuments } from '../documents';
import { selectNextServices } from '../serviceIntervals';

export function selectAttentionInput(database: Database): AttentionInput {
  return {
    profiles: selectCarProfiles(database),
    documents: selectDocuments(database),
    nextServices: selectNextServices(database),
    dismissals: selectDismissals(database),
  };
}
