import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAdapters } from '../components/common/hooks/useAdapters';
import { MemberSessionContext, ProfileContext } from '../components/common/hooks/useSession';
import type { Profile } from '../database/repositories/profileRepository';
import type { MemberSession } from '../services/session/MemberSession';
import { startSyncScheduler } from '../services/sync/startSyncScheduler';
import { connectSession } from '../store/connectSession';
import { connectQueries } from './connectQueries';

/** Queries read SQLite, so they ignore the network state, and a closed screen's result is not worth keeping. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
}

interface MemberSessionProviderProps {
  session: MemberSession;
  profile: Profile;
  children: ReactNode;
}

/** Gives screens the member's database and profile, refreshes their queries after each write, and keeps syncing. */
export function MemberSessionProvider({ session, profile, children }: MemberSessionProviderProps): ReactNode {
  const dispatch = useDispatch();
  const { network } = useAdapters();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const cleanUps = [
      connectSession(session, dispatch),
      connectQueries(session.database, queryClient),
      startSyncScheduler(session, network),
    ];
    return () => cleanUps.forEach((cleanUp) => cleanUp());
  }, [session, dispatch, network, queryClient]);

  return (
    <MemberSessionContext value={session}>
      <ProfileContext value={profile}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ProfileContext>
    </MemberSessionContext>
  );
}
