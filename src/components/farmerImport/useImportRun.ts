import { useEffect, useRef, useState } from 'react';

import type { RowPlan } from '../../../domain/farmerImport/planImport';
import { convertToFailure } from '../../services/api/ApiError';
import type { Failure } from '../../services/api/apiTypes';
import {
  initialOutcomeCounts,
  type OutcomeCounts,
  saveImportRows,
} from '../../services/farmerImport/saveImportRows';
import { useAdapters } from '../common/hooks/useAdapters';
import { useMemberSession } from '../common/hooks/useSession';

interface ImportRun {
  counts: OutcomeCounts;
  isRunning: boolean;
  failure: Failure | null;
  stop: () => void;
}

/** Saves `writes` from mount until they end, `stop` is called or the component unmounts. */
export function useImportRun(writes: RowPlan[]): ImportRun {
  const session = useMemberSession();
  const { keepScreenAwake, playSuccessHaptic } = useAdapters();
  const controllerRef = useRef<AbortController>(null);
  const [counts, setCounts] = useState(initialOutcomeCounts);
  const [isRunning, setIsRunning] = useState(true);
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    saveImportRows(session, writes, { onProgress: setCounts, signal: controller.signal })
      .then(() => {
        if (!controller.signal.aborted) playSuccessHaptic();
      })
      .catch((error: unknown) => setFailure(convertToFailure(error)))
      .finally(() => setIsRunning(false));
    return () => controller.abort();
  }, [session, writes, playSuccessHaptic]);

  // A locked screen suspends JavaScript, which would pause the import.
  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [isRunning, keepScreenAwake]);

  return { counts, isRunning, failure, stop: () => controllerRef.current?.abort() };
}
