import type { ParsedFarmerFile, ParseOptions } from '../../../domain/farmerImport/importFile';
import { planImport, type RowPlan } from '../../../domain/farmerImport/planImport';
import { getInitialPullPhase } from '../../database/pulledRows';
import { listStoredFarmers } from '../../database/repositories/farmerImportRepository';
import type { NamedFile } from '../../device/fileAdapters';
import { ApiError } from '../api/ApiError';
import type { MemberSession } from '../session/MemberSession';
import { uploadFarmerFile } from './importRequests';

export interface ImportPreview {
  /** Held in memory only, to be sent again when the mapping changes. */
  file: NamedFile;
  parsedFile: ParsedFarmerFile;
  plans: RowPlan[];
}

/** Without the server's current farmers, a registered farmer would be planned as new and then rejected. */
async function refreshFarmers({ database, syncService }: MemberSession): Promise<void> {
  // In this phase the farmers have just arrived, and the remaining history can take minutes.
  if ((await database.read(getInitialPullPhase)) === 'history') return;
  await syncService.synchronize();
  if ((await database.read(getInitialPullPhase)) === 'required') {
    throw new ApiError(syncService.activity.failure?.code ?? 'network_error');
  }
}

export async function loadImportPreview(
  session: MemberSession,
  file: NamedFile,
  options: ParseOptions = {},
): Promise<ImportPreview> {
  const parsedFile = await uploadFarmerFile(session.api, file.content, options);
  await refreshFarmers(session);
  return {
    file,
    parsedFile,
    plans: planImport(parsedFile.valid_rows, await session.database.read(listStoredFarmers)),
  };
}
