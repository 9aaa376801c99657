import type { Endpoint } from '../http/endpoint';

export const weatherEndpoints: Endpoint[] = [];
