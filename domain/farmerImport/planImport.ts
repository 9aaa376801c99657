import type { FarmerFields } from '../farmer';
import { importFields, type ImportField, type ValidRow } from './importFile';

export type StoredFarmer = FarmerFields & { id: string };

/** An earlier row of the file, or a registered farmer. */
export type DuplicateSource = { rowNumber: number } | { farmer: StoredFarmer };

export type RowPlan = ValidRow &
  (
    | { kind: 'new' }
    | { kind: 'unchanged' }
    | { kind: 'update'; farmer: StoredFarmer; changedFields: ImportField[] }
    /** Never imported. */
    | { kind: 'duplicate'; reason: 'member_code'; source: DuplicateSource }
    /** Imported only on request, because relatives share phones and neighbours share names. */
    | { kind: 'possibleDuplicate'; reason: 'phone' | 'name_and_village'; source: DuplicateSource }
  );

function getCodeKey({ member_code }: FarmerFields): string {
  return member_code.toLowerCase();
}

/** A spreadsheet drops the leading zeros of a numeric member ID. The name guards against 042 and 42 being two people. */
function getUnpaddedKey({ member_code, name }: FarmerFields): string {
  return `${member_code.replace(/^0+(?=\d+$)/, '')}\n${name}`.toLowerCase();
}

function getNameKey({ name, village }: FarmerFields): string {
  return `${name}\n${village}`.toLowerCase();
}

/** A blank cell or an unmapped column keeps the stored value, and the stored member ID keeps its spelling. */
function listChangedFields(farmer: StoredFarmer, fields: FarmerFields): ImportField[] {
  return importFields.filter(
    (field) => field !== 'member_code' && fields[field] !== null && fields[field] !== farmer[field],
  );
}

/**
 * Guards a farmer's receipts against a reused member ID. Only the order and case of a name's words may differ,
 * because a son's name contains his father's, and they often share a phone.
 */
function isSamePerson(farmer: StoredFarmer, fields: FarmerFields): boolean {
  const sortWords = (name: string): string => name.toLowerCase().split(' ').sort().join(' ');
  return sortWords(farmer.name) === sortWords(fields.name);
}

function planStoredFarmerRow(row: ValidRow, farmer: StoredFarmer): RowPlan {
  const changedFields = listChangedFields(farmer, row.fields);
  if (changedFields.length === 0) return { ...row, kind: 'unchanged' };
  return isSamePerson(farmer, row.fields)
    ? { ...row, kind: 'update', farmer, changedFields }
    : { ...row, kind: 'duplicate', reason: 'member_code', source: { farmer } };
}

function planByMemberCode(rows: ValidRow[], farmers: StoredFarmer[]): RowPlan[] {
  const fileCodeKeys = new Set(rows.map((row) => getCodeKey(row.fields)));
  const farmersByCode = new Map(farmers.map((farmer) => [getCodeKey(farmer), farmer]));
  const unlistedFarmers = farmers.filter((farmer) => !fileCodeKeys.has(getCodeKey(farmer)));
  const farmersByUnpaddedKey = new Map(unlistedFarmers.map((farmer) => [getUnpaddedKey(farmer), farmer]));
  const rowNumbersByCode = new Map<string, number>();

  /** Returns the number of the earlier row that has the member ID of `fields`, or else records `row` as its first. */
  function claimCode(fields: FarmerFields, row: ValidRow): number | undefined {
    const rowNumber = rowNumbersByCode.get(getCodeKey(fields));
    if (rowNumber === undefined) rowNumbersByCode.set(getCodeKey(fields), row.row_number);
    return rowNumber;
  }

  return rows.map((row): RowPlan => {
    const exactMatch = farmersByCode.get(getCodeKey(row.fields));
    const unpaddedMatch = exactMatch ? undefined : farmersByUnpaddedKey.get(getUnpaddedKey(row.fields));
    const rowNumber = claimCode(row.fields, row) ?? (unpaddedMatch && claimCode(unpaddedMatch, row));
    if (rowNumber !== undefined)
      return { ...row, kind: 'duplicate', reason: 'member_code', source: { rowNumber } };
    const farmer = exactMatch ?? unpaddedMatch;
    return farmer ? planStoredFarmerRow(row, farmer) : { ...row, kind: 'new' };
  });
}

/** Returns `farmer` with the `changedFields` of `fields`. */
export function applyChanges(
  farmer: FarmerFields,
  fields: FarmerFields,
  changedFields: ImportField[],
): FarmerFields {
  return Object.fromEntries(
    importFields.map((field) => [field, (changedFields.includes(field) ? fields : farmer)[field]]),
  ) as FarmerFields;
}

/** Decides what each row does to `farmers`. Planning the same rows again after the import gives no write. */
export function planImport(rows: ValidRow[], farmers: StoredFarmer[]): RowPlan[] {
  const plans = planByMemberCode(rows, farmers);
  const sourcesByPhone = new Map<string | null, DuplicateSource>();
  const sourcesByName = new Map<string, DuplicateSource>();
  function addSource(fields: FarmerFields, source: DuplicateSource): void {
    if (fields.phone !== null) sourcesByPhone.set(fields.phone, source);
    sourcesByName.set(getNameKey(fields), source);
  }

  // New rows are compared with the farmers as the updates will leave them.
  const updatesById = new Map(
    plans.flatMap((plan) => (plan.kind === 'update' ? [[plan.farmer.id, plan]] : [])),
  );
  for (const farmer of farmers) {
    const update = updatesById.get(farmer.id);
    addSource(update ? applyChanges(farmer, update.fields, update.changedFields) : farmer, { farmer });
  }

  return plans.map((plan): RowPlan => {
    if (plan.kind !== 'new') return plan;
    const nameSource = sourcesByName.get(getNameKey(plan.fields));
    if (nameSource)
      return { ...plan, kind: 'possibleDuplicate', reason: 'name_and_village', source: nameSource };
    const phoneSource = sourcesByPhone.get(plan.fields.phone);
    if (phoneSource) return { ...plan, kind: 'possibleDuplicate', reason: 'phone', source: phoneSource };
    addSource(plan.fields, { rowNumber: plan.row_number });
    return plan;
  });
}

export function listWrites(plans: RowPlan[], includesPossibleDuplicates: boolean): RowPlan[] {
  return plans.filter(
    ({ kind }) =>
      kind === 'new' || kind === 'update' || (kind === 'possibleDuplicate' && includesPossibleDuplicates),
  );
}
