import { type ParseOptions, UPLOAD_MEDIA_TYPE } from '../../../domain/farmerImport/importFile';
import type { Schemas } from '../api/apiTypes';
import type { MemberApi } from '../api/MemberApi';

export function uploadFarmerFile(
  api: MemberApi,
  content: Uint8Array,
  { sheetIndex, mapping }: ParseOptions,
): Promise<Schemas['ParsedFarmerFile']> {
  // axios omits null and undefined parameters.
  const params = { sheet_index: sheetIndex, ...mapping };
  return api.uploadFile({ method: 'post', url: '/farmers/import/parse', params }, UPLOAD_MEDIA_TYPE, content);
}

export function downloadTemplate(api: MemberApi, language: string): Promise<Uint8Array> {
  return api.downloadFile({ method: 'get', url: '/farmers/import/template', params: { language } });
}
