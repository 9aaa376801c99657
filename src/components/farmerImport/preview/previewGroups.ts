import type { InvalidRow } from '../../../../domain/farmerImport/importFile';
import type { RowPlan } from '../../../../domain/farmerImport/planImport';
import type { ImportPreview } from '../../../services/farmerImport/loadImportPreview';
import type { Tone } from '../../common/tones';

export type PreviewRow = RowPlan | (InvalidRow & { kind: 'error' });

export const groupNames = ['new', 'update', 'duplicate', 'error'] as const;
export type GroupName = (typeof groupNames)[number];
export type PreviewGroups = Record<GroupName, PreviewRow[]>;

export const groupTones: Record<GroupName, Tone> = {
  new: 'success',
  update: 'info',
  duplicate: 'warning',
  error: 'danger',
};

export function groupPreviewRows({ plans, parsedFile }: ImportPreview): PreviewGroups {
  const listPlans = (kind: RowPlan['kind']): RowPlan[] => plans.filter((plan) => plan.kind === kind);
  return {
    new: listPlans('new'),
    update: listPlans('update'),
    // Rows that need a decision come before those that are merely registered already.
    duplicate: [...listPlans('possibleDuplicate'), ...listPlans('duplicate'), ...listPlans('unchanged')],
    error: parsedFile.invalid_rows.map((row) => ({ ...row, kind: 'error' })),
  };
}
