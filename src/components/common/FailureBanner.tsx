import type { ReactNode } from 'react';

import { getFailureMessage } from '../../i18n/errorMessages';
import type { Failure } from '../../services/api/apiTypes';
import { Banner } from './Banner';

export function FailureBanner({
  failure,
  title,
}: {
  failure: Failure | null | undefined;
  title?: string;
}): ReactNode {
  return failure ? <Banner tone="danger" title={title} message={getFailureMessage(failure)} /> : null;
}
