import { gzipSync, strToU8 } from 'fflate';

import type { PullResponse, PushItem, PushResponse } from './apiTypes';
import type { MemberApi } from './MemberApi';

export function pushItems(
  api: MemberApi,
  body: { items: PushItem[]; sync_epoch: string | undefined },
): Promise<PushResponse> {
  return api.request({
    method: 'post',
    url: '/sync',
    // React Native on Android removes Content-Encoding from a binary body, so the media type states the encoding.
    headers: { 'Content-Type': 'application/gzip' },
    data: gzipSync(strToU8(JSON.stringify(body)), { mtime: 0 }),
  });
}

export function pullChanges(
  api: MemberApi,
  params: { since: string | undefined; limit: number; app_version: string },
): Promise<PullResponse> {
  return api.request({ method: 'get', url: '/changes', params });
}
