import { auditEndpoint } from './audit/auditEndpoint';
import { authEndpoints } from './auth/authEndpoints';
import { exportEndpoints } from './exports/exportEndpoints';
import { importEndpoints } from './farmerImport/importEndpoints';
import type { Endpoint } from './http/endpoint';
import { healthEndpoint } from './http/healthEndpoint';
import { deviceEndpoints } from './members/deviceEndpoints';
import { photoEndpoints } from './observations/photoEndpoints';
import { pullEndpoint } from './sync/pullEndpoint';
import { pushEndpoint } from './sync/pushEndpoint';
import { weatherEndpoints } from './weather/weatherEndpoints';

export const endpoints: Endpoint[] = [
  healthEndpoint,
  ...authEndpoints,
  pushEndpoint,
  pullEndpoint,
  ...deviceEndpoints,
  auditEndpoint,
  ...photoEndpoints,
  ...weatherEndpoints,
  ...importEndpoints,
  ...exportEndpoints,
];
