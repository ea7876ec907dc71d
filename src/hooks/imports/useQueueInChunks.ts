import { useRef, useState } from 'react';
import { splitIntoChunks } from '@/domain/arrays';
import type { Write } from '@/domain/records/writes';
import { useQueueWrites } from '@/hooks/records/useSaveWrites';
import { useRequireWriteAccess } from '@/hooks/subscription/useWriteAccess';

const CHUNK_SIZE = 2000;

/** Queues a long list of writes in order. queuedPct is null while nothing is being queued. */
export function useQueueInChunks() {
  const queueWrites = useQueueWrites();
  const requireWriteAccess = useRequireWriteAccess();
  const [queuedPct, setQueuedPct] = useState<number | null>(null);
  // A ref, because a second tap can arrive before the next render.
  const isBusy = useRef(false);

  /** Resolves to the number of writes queued, which is less than all after a storage failure. */
  async function queueInChunks(writes: readonly Write[]): Promise<number> {
    if (isBusy.current || !requireWriteAccess()) return 0;
    isBusy.current = true;
    let queuedCount = 0;
    for (const chunk of splitIntoChunks(writes, CHUNK_SIZE)) {
      setQueuedPct((queuedCount / writes.length) * 100);
      if (!(await queueWrites(chunk))) break;
      queuedCount += chunk.length;
    }
    isBusy.current = false;
    setQueuedPct(null);
    return queuedCount;
  }

  return { queuedPct, queueInChunks };
}
