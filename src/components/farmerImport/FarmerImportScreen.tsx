import { type ReactNode, useState } from 'react';

import { DomainError } from '../../../domain/errors';
import {
  isMappingComplete,
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_MEGABYTES,
  type ParseOptions,
  XLSX_MEDIA_TYPE,
} from '../../../domain/farmerImport/importFile';
import type { RowPlan } from '../../../domain/farmerImport/planImport';
import type { NamedFile } from '../../device/fileAdapters';
import type { Failure } from '../../services/api/apiTypes';
import { type ImportPreview, loadImportPreview } from '../../services/farmerImport/loadImportPreview';
import { useAction } from '../common/hooks/useAction';
import { useAdapters } from '../common/hooks/useAdapters';
import { useMemberSession } from '../common/hooks/useSession';
import { ColumnMappingPage } from './ColumnMappingPage';
import { ImportProgressPage } from './ImportProgressPage';
import { ImportStartPage } from './ImportStartPage';
import { ImportPreviewPage } from './preview/ImportPreviewPage';

/** Android's file providers label a CSV file with any of these. */
const PICKABLE_MEDIA_TYPES = [
  XLSX_MEDIA_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

type ImportStep =
  | { name: 'start' }
  | { name: 'mapping' | 'preview'; preview: ImportPreview }
  | { name: 'saving'; writes: RowPlan[] };

function isMappingSettled({ parsedFile }: ImportPreview): boolean {
  return isMappingComplete(parsedFile.mapping) && parsedFile.ambiguous_fields.length === 0;
}

export function FarmerImportScreen(): ReactNode {
  const session = useMemberSession();
  const { files } = useAdapters();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [failure, setFailure] = useState<Failure | null>(null);

  function showStep(nextStep: ImportStep): void {
    setFailure(null);
    setStep(nextStep);
  }

  const reading = useAction(async (file: NamedFile, options: ParseOptions = {}) => {
    setFailure(null);
    const preview = await loadImportPreview(session, file, options);
    const nextStep: ImportStep = { name: isMappingSettled(preview) ? 'preview' : 'mapping', preview };
    // The result is dropped if the user left the step during the upload.
    setStep((currentStep) => (currentStep === step ? nextStep : currentStep));
  }, setFailure);

  const picking = useAction(async () => {
    const result = await files.pickFile({
      mediaTypes: PICKABLE_MEDIA_TYPES,
      maxByteCount: MAX_FILE_BYTE_COUNT,
    });
    if (result.status === 'tooLarge')
      throw new DomainError('import_file_too_large', { max_megabytes: MAX_FILE_MEGABYTES });
    if (result.status === 'picked') await reading.run(result.file);
  }, setFailure);

  const showStart = (): void => showStep({ name: 'start' });

  switch (step.name) {
    case 'start':
      return <ImportStartPage failure={failure} isReading={reading.isRunning} onPickFile={picking.run} />;
    case 'mapping':
      return (
        <ColumnMappingPage
          key={step.preview.parsedFile.sheet_index}
          parsedFile={step.preview.parsedFile}
          failure={failure}
          isReading={reading.isRunning}
          onSubmit={(options) => reading.run(step.preview.file, options)}
          onBack={isMappingSettled(step.preview) ? () => showStep({ ...step, name: 'preview' }) : showStart}
        />
      );
    case 'preview':
      return (
        <ImportPreviewPage
          preview={step.preview}
          onEditMapping={() => showStep({ ...step, name: 'mapping' })}
          onConfirm={(writes) => showStep({ name: 'saving', writes })}
          onBack={showStart}
        />
      );
    case 'saving':
      return <ImportProgressPage writes={step.writes} onRestart={showStart} />;
  }
}
