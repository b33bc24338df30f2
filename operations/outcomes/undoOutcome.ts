import { runTransaction } from '@/database/transaction';
import { requireLatestOutcome } from '@/database/views/outcomeDetails';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import type { AppContext } from '../appContext';
import { discardAttachments } from '../fileCleanup';
import { revertOutcome } from './outcomeEffects';
import { listOutcomePaths, writePhotos, writeSettlement } from './returnRecords';

/** Restores the state before the car's latest outcome. With `keepsPhotos`, their document stays. */
export async function undoOutcome(
  context: AppContext,
  { id, carId }: Pick<CarOutcome, 'id' | 'carId'>,
  { keepsPhotos = false }: { keepsPhotos?: boolean } = {},
): Promise<void> {
  const outcome = requireLatestOutcome(context.database, carId, id);
  runTransaction(context.database, () => {
    writeSettlement(context, outcome, undefined, outcome);
    if (!keepsPhotos) writePhotos(context, outcome, undefined, outcome);
    revertOutcome(context, outcome);
  });
  await discardAttachments(
    context,
    listOutcomePaths(keepsPhotos ? { ...outcome, photos: [] } : outcome),
  );
}
