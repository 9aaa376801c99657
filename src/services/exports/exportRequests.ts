import type { DateRange } from '../../../domain/date';
import type { ExportName } from '../../../domain/exports';
import type { Schemas } from '../api/apiTypes';
import type { MemberApi } from '../api/MemberApi';

export function fetchExportRowCounts(api: MemberApi, range: DateRange): Promise<Schemas['ExportRowCounts']> {
  return api.request({ url: '/exports/row-counts', params: range });
}

interface DownloadOptions {
  range: DateRange;
  language: string;
  signal: AbortSignal;
  /** Called from the first bytes on, with a fraction from 0 to 1. Never called for a response of unknown length. */
  onProgress: (fraction: number) => void;
}

export function downloadExport(
  api: MemberApi,
  name: ExportName,
  { range, language, signal, onProgress }: DownloadOptions,
): Promise<Uint8Array> {
  return api.downloadFile({
    ...(name === 'farms'
      ? { url: '/exports/farms' }
      : { url: `/exports/registers/${name}`, params: { ...range, language } }),
    signal,
    onDownloadProgress({ progress }) {
      if (progress !== undefined) onProgress(progress);
    },
  });
}
