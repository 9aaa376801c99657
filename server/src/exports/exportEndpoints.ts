import type { Endpoint } from '../http/endpoint';

export const exportEndpoints: Endpoint[] = [];
