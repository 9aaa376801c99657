import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { NotFoundScreen } from '../../navigation/ErrorScreens';

interface ValidParamsProps<Params> {
  schema: z.ZodType<Params>;
  children: (params: Params) => ReactNode;
}

/** Renders `children` with the route's parameters, or "Page not found" when they do not match `schema`. */
export function ValidParams<Params>({ schema, children }: ValidParamsProps<Params>): ReactNode {
  const result = schema.safeParse(useRoute().params ?? {});
  return result.success ? children(result.data) : <NotFoundScreen />;
}
