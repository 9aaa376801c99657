import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { SyncOperation } from '../../../domain/sync/operation';
import type { ArchiveOperation, ReferenceTable } from '../../database/repositories/referenceRepository';
import type { ReferenceRow } from '../../database/tables/referenceTables';
import type { WriteContext } from '../../database/writeContext';
import { FailureBanner } from '../common/FailureBanner';
import { SaveFooter } from '../common/form/SaveFooter';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { type EditedRow, useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { ArchiveButton } from './ArchiveButton';

interface ReferenceFormProps<Row extends ReferenceRow, Values extends FieldValues, Fields> {
  table: ReferenceTable & { $inferSelect: Row };
  saveOperation: SyncOperation;
  archiveOperation: ArchiveOperation;
  /** Absent for a new entry. */
  rowId: string | undefined;
  title: string;
  schema: z.ZodType<Fields, Values>;
  getDefaultValues: (row: Row | undefined) => NoInfer<Values>;
  save: (context: WriteContext, id: string, fields: NoInfer<Fields>) => Promise<void>;
  renderFields: (form: UseFormReturn<Values, unknown, Fields>) => ReactNode;
}

function ReferenceForm<Row extends ReferenceRow, Values extends FieldValues, Fields>({
  editedRow: { id, row, rejection },
  ...props
}: ReferenceFormProps<Row, Values, Fields> & { editedRow: EditedRow<Row> }): ReactNode {
  const { t } = useTranslation();
  const saveForm = useSaveForm({
    schema: props.schema,
    defaultValues: props.getDefaultValues(row),
    save: (context, fields) => props.save(context, id, fields),
    onSaved: useCloseAfterSave(),
  });

  return (
    <Screen title={props.title} footer={<SaveFooter saveForm={saveForm} />}>
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      {props.renderFields(saveForm.form)}
      {row && <ArchiveButton operation={props.archiveOperation} row={row} />}
    </Screen>
  );
}

/** Creates, edits and archives one entry of reference data. */
export function ReferenceFormPage<Row extends ReferenceRow, Values extends FieldValues, Fields>(
  props: ReferenceFormProps<Row, Values, Fields>,
): ReactNode {
  const query = useEditedRow(props.table, props.saveOperation, props.rowId);
  return (
    <QueryScreen title={props.title} skeleton="form" query={query}>
      {(editedRow) => <ReferenceForm key={editedRow.id} editedRow={editedRow} {...props} />}
    </QueryScreen>
  );
}
