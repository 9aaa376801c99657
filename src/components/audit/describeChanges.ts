import { t } from 'i18next';

import type { Db } from '../../database/LocalDatabase';
import { findRow } from '../../database/rows';
import { farmers } from '../../database/tables/farmers';
import { farms } from '../../database/tables/farmTables';
import { members } from '../../database/tables/organisationTables';
import { warehouses } from '../../database/tables/stockTables';
import type { SyncedTable } from '../../database/tables/syncedTables';
import { buyers, trips } from '../../database/tables/tripTables';
import { formatDate, formatDateTime, formatKg, formatRatePerKg } from '../../i18n/format';
import { formatPhoneNumber, formatRupees } from '../../i18n/numberFormat';
import type { Schemas } from '../../services/api/apiTypes';
import { formatPercent } from '../collections/deductionText';
import { formatHectares } from '../maps/formatArea';
import { formatRoles } from '../members/formatRoles';
import { formatBalanceChange } from '../payments/paymentFormat';

/** Formats a column's value, which the log stores as text. */
type FormatValue = (value: string, context: { db: Db; tableName: string }) => string | Promise<string>;

const keepText: FormatValue = (value) => value;
const formatWeight: FormatValue = (value) => formatKg(value);
const formatMoney: FormatValue = (value) => formatRupees(value);
const formatBoolean: FormatValue = (value) => (value === 'true' ? t('audit.yes') : t('audit.no'));

function createNameLookup(table: SyncedTable): FormatValue {
  return async (id, { db }) => String((await findRow(db, table, id))?.name ?? t('audit.otherRecord'));
}

function createTranslation(keyPrefix: string): FormatValue {
  return (value) => t(`${keyPrefix}.${value}`, { defaultValue: value });
}

const statusKeyPrefixes: Record<string, string> = {
  collections: 'collections.statuses',
  crop_seasons: 'seasons.statuses',
  trips: 'trips.statuses',
  rejected_records: 'review.statuses',
};

function formatLoad(json: string): string {
  const lots: { commodity: string; grade: string; qty_kg: string }[] = JSON.parse(json);
  return lots.map((lot) => `${lot.commodity} ${lot.grade} ${formatKg(lot.qty_kg)}`).join(', ');
}

/** The columns that an entry shows, in this order. The others are ids or values derived from these. */
const columnFormats: Record<string, FormatValue> = {
  status: (value, context) => createTranslation(statusKeyPrefixes[context.tableName] ?? '')(value, context),
  name: keepText,
  farmer_id: createNameLookup(farmers),
  farm_id: createNameLookup(farms),
  warehouse_id: createNameLookup(warehouses),
  buyer_id: createNameLookup(buyers),
  trip_id: async (id, { db }) => (await findRow(db, trips, id))?.vehicle_no ?? t('audit.otherRecord'),
  assigned_to: createNameLookup(members),
  roles: (value) => formatRoles(JSON.parse(value)),
  phone: formatPhoneNumber,
  email: keepText,
  village: keepText,
  district: keepText,
  state: keepText,
  address: keepText,
  member_code: keepText,
  bank_last4: keepText,
  commodity: keepText,
  grade: keepText,
  point_name: keepText,
  bags: keepText,
  gross_kg: formatWeight,
  tare_kg: formatWeight,
  rate_per_kg: formatRatePerKg,
  amount: formatMoney,
  tare_per_bag_kg: formatWeight,
  moisture_percent: formatPercent,
  moisture_limit_percent: formatPercent,
  deduction_percent_per_point: formatPercent,
  moisture_deduction: formatMoney,
  handling_per_bag: formatMoney,
  handling_charge: formatMoney,
  net_payable: formatMoney,
  valid_from: formatDate,
  void_reason: keepText,
  survey_no: keepText,
  area_ha: formatHectares,
  crop: keepText,
  variety: keepText,
  sowing_date: formatDate,
  expected_harvest: formatDate,
  expected_yield_kg: formatWeight,
  type: createTranslation('observations.types'),
  severity: keepText,
  note: keepText,
  photo_paths: (value) => String(JSON.parse(value).length),
  capacity_kg: formatWeight,
  kind: (value, context) =>
    createTranslation(context.tableName === 'ledger_entries' ? 'payments.kinds' : 'stock.kinds')(
      value,
      context,
    ),
  balance_change: formatBalanceChange,
  entry_date: formatDate,
  mode: createTranslation('payments.modes'),
  reference: keepText,
  qty_kg: formatWeight,
  sale_rate_per_kg: formatRatePerKg,
  reason: keepText,
  vehicle_no: keepText,
  driver_name: keepText,
  origin: keepText,
  destination: keepText,
  load: formatLoad,
  planned_date: formatDate,
  lat: keepText,
  lng: keepText,
  icon: createTranslation('commodityArt'),
  active: formatBoolean,
  archived: formatBoolean,
  deleted: formatBoolean,
  reviewed: formatBoolean,
  revoked_at: (value) => formatDateTime(value),
};

/** A new row's initial state and position say nothing that the admin looks for. */
const OMITTED_ON_CREATION = ['status', 'active', 'archived', 'deleted', 'photo_paths', 'icon', 'lat', 'lng'];

/** Omits what a receipt without deductions has in their columns: zeros, and its amount again. */
function isDeductionDefault(column: string, values: Schemas['AuditEntry']['new_values']): boolean {
  if (column === 'net_payable') return values.net_payable === values.amount;
  return ['moisture_deduction', 'handling_charge'].includes(column) && values[column] === '0.00';
}

export interface ColumnChange {
  label: string;
  /** Absent for a new row. */
  previousText?: string;
  newText: string;
}

export async function describeChanges(db: Db, entry: Schemas['AuditEntry']): Promise<ColumnChange[]> {
  const isCreation = entry.action === 'created';
  const changes: ColumnChange[] = [];
  for (const [column, formatValue] of Object.entries(columnFormats)) {
    if (!(column in entry.new_values) || (isCreation && OMITTED_ON_CREATION.includes(column))) continue;
    if (isDeductionDefault(column, entry.new_values)) continue;
    const formatText = async (value: string | null | undefined): Promise<string> =>
      value ? formatValue(value, { db, tableName: entry.table_name }) : t('audit.blank');
    changes.push({
      label: t(`fields.${column}`, { defaultValue: column }),
      previousText: isCreation ? undefined : await formatText(entry.previous_values[column]),
      newText: await formatText(entry.new_values[column]),
    });
  }
  if (!isCreation && 'boundary' in entry.new_values)
    changes.push({ label: t('fields.boundary'), newText: t('audit.redrawn') });
  return changes;
}
