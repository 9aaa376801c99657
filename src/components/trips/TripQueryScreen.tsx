import type { ReactNode } from 'react';

import { findTripDetails, type TripDetails } from '../../database/repositories/tripQueries';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { QueryScreen } from '../common/QueryScreen';

interface TripQueryScreenProps {
  title: string;
  tripId: string;
  children: (details: TripDetails) => ReactNode;
}

/** Loads one trip for a screen, with the loading, error and not-found pages. */
export function TripQueryScreen({ tripId, ...props }: TripQueryScreenProps): ReactNode {
  const query = useLocalQuery(['tripDetails', tripId], (db) => findTripDetails(db, tripId));
  return <QueryScreen skeleton="detail" query={query} {...props} />;
}
