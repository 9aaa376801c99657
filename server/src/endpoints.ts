import { authEndpoints } from './auth/authEndpoints';
import type { Endpoint } from './http/endpoint';
import { healthEndpoint } from './http/healthEndpoint';
import { pullEndpoint } from './sync/pullEndpoint';
import { pushEndpoint } from './sync/pushEndpoint';

export const endpoints: Endpoint[] = [healthEndpoint, ...authEndpoints, pushEndpoint, pullEndpoint];
