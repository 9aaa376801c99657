import { useEffect, useState } from 'react';

import { getBusinessDate } from '../../../../domain/date';
import { useMemberSession } from './useSession';

const CHECK_INTERVAL_MS = 10_000;

/** The current business date, which changes at midnight in Asia/Kolkata. */
export function useToday(): string {
  const { clock } = useMemberSession();
  const [today, setToday] = useState(() => getBusinessDate(clock.getTime()));
  useEffect(() => {
    const timer = setInterval(() => setToday(getBusinessDate(clock.getTime())), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return today;
}
