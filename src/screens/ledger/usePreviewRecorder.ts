import { v4 as uuid } from 'uuid';
import type { Recorder } from '@/domain/ledger/items';
import { useServices } from '@/hooks/useServices';

/** Makes entries that are only tried out. The save makes its own. */
export function usePreviewRecorder(): Recorder {
  return { now: useServices().clock.now(), newId: uuid };
}
