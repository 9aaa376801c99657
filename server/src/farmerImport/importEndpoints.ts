import type { Endpoint } from '../http/endpoint';

export const importEndpoints: Endpoint[] = [];
