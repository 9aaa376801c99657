/**
 * Who may do what, written out independently of domain/permissions.ts and the policies, which it checks.
 * The actors are those of `createPopulatedOrganisation`. Whatever is not listed is denied.
 */
const ADMIN = ['admin'];
const FARM_MANAGERS = ['admin', 'field'];
const FIELD_ROLE = ['admin', 'field', 'otherField'];
const COLLECTOR_ROLE = ['admin', 'collector', 'otherCollector'];
const WAREHOUSE_ROLE = ['admin', 'warehouse'];
const LOGISTICS_ROLE = ['admin', 'logistics'];
const STOCK_READERS = ['admin', 'warehouse', 'logistics'];
const EVERYONE = ['admin', 'field', 'otherField', 'collector', 'otherCollector', 'warehouse', 'logistics'];

const referenceTable = { select: EVERYONE, insert: ADMIN, update: { 'archived = true': ADMIN } };
const selectCollectorRow = ({ collector }) => ({ member_id: collector.id });

/**
 * The access to one row of each table of organisation data. `target` picks the row, and is any row by default.
 * `insert` adds a copy of it in the actor's name, with `insertedValues`. `update` is keyed by SET clause.
 */
export const accessByTable = {
  organisations: { select: EVERYONE, insert: ADMIN, update: { [`name = 'Changed'`]: ADMIN } },
  organisation_counters: { select: EVERYONE, insert: EVERYONE, update: { 'device_count = 99': EVERYONE } },
  members: {
    target: ({ collector }) => ({ id: collector.id }),
    select: EVERYONE,
    insert: ADMIN,
    update: { [`roles = '{admin}'`]: ADMIN, 'active = false': ADMIN },
  },
  otp_codes: {
    target: selectCollectorRow,
    select: ['collector'],
    insert: EVERYONE,
    update: { 'attempt_count = 1': ['collector'] },
    delete: ['collector'],
  },
  devices: {
    target: selectCollectorRow,
    select: ['admin', 'collector'],
    insert: EVERYONE,
    update: { 'revoked_at = now()': ['admin', 'collector'] },
  },
  sync_results: {
    target: selectCollectorRow,
    select: ['collector'],
    insert: EVERYONE,
    delete: ['collector'],
  },

  commodities: referenceTable,
  collection_points: referenceTable,
  warehouses: referenceTable,
  vehicles: referenceTable,
  buyers: referenceTable,
  grade_rates: { select: COLLECTOR_ROLE, insert: ADMIN },

  farmers: { select: EVERYONE, insert: FIELD_ROLE, update: { [`name = 'Changed'`]: FIELD_ROLE } },
  farms: {
    select: ['admin', 'field', 'collector', 'otherCollector'],
    insert: FIELD_ROLE,
    insertedValues: { assigned_to: null },
    update: { [`name = 'Changed'`]: FARM_MANAGERS, 'assigned_to = NULL': ADMIN },
  },
  crop_seasons: {
    select: ['admin', 'field', 'collector', 'otherCollector'],
    insert: FARM_MANAGERS,
    update: { [`crop = 'Rice'`]: FARM_MANAGERS },
  },
  observations: {
    select: FARM_MANAGERS,
    insert: FARM_MANAGERS,
    update: { [`photo_paths = '{}'`]: FARM_MANAGERS },
  },

  collections: {
    target: ({ collection }) => ({ id: collection.id }),
    select: EVERYONE,
    insert: COLLECTOR_ROLE,
    update: {
      [`status = 'void', void_reason = 'Weighed twice'`]: ['admin', 'collector'],
      [`status = 'in_warehouse'`]: STOCK_READERS,
      'bags = 1': [],
      'net_kg = net_kg': [],
      'amount = amount': [],
      'handling_charge = handling_charge': [],
      'farmer_id = farmer_id': [],
    },
  },
  ledger_entries: { select: ADMIN, insert: ADMIN },

  trips: { select: STOCK_READERS, insert: LOGISTICS_ROLE, update: { [`status = 'loaded'`]: LOGISTICS_ROLE } },
  stock_movements: { select: STOCK_READERS, insert: WAREHOUSE_ROLE },
  stock_lots: { select: STOCK_READERS, insert: STOCK_READERS, update: { 'remaining_kg = 0': STOCK_READERS } },
  stock_allocations: {
    select: STOCK_READERS,
    insert: STOCK_READERS,
    update: { 'released = true': LOGISTICS_ROLE },
  },

  review_flags: { select: ADMIN, insert: EVERYONE, update: { 'reviewed = true': ADMIN } },
  rejected_records: {
    target: selectCollectorRow,
    select: ['admin', 'collector'],
    insert: EVERYONE,
    update: { [`status = 'accepted'`]: ADMIN, [`status = 'replaced'`]: ['admin', 'collector'] },
  },
  audit_entries: { target: selectCollectorRow, select: ADMIN, insert: EVERYONE },
};

/** The privileges of the application role on the tables that hold no organisation data. */
export const privilegesByGlobalTable = {
  migrations: [],
  rate_limits: ['SELECT', 'INSERT', 'UPDATE'],
  weather_forecasts: ['SELECT'],
};

/** The actors whose sample item of each sync operation is applied. */
export const actorsByOperation = {
  'organisations.upsert.save': ADMIN,
  'members.upsert.save': ADMIN,
  'members.upsert.set_roles': ADMIN,
  'members.upsert.set_active': ADMIN,
  'commodities.upsert.save': ADMIN,
  'commodities.upsert.archive': ADMIN,
  'commodities.upsert.set_deductions': ADMIN,
  'collection_points.upsert.save': ADMIN,
  'collection_points.upsert.archive': ADMIN,
  'warehouses.upsert.save': ADMIN,
  'warehouses.upsert.archive': ADMIN,
  'vehicles.upsert.save': ADMIN,
  'vehicles.upsert.archive': ADMIN,
  'buyers.upsert.save': ADMIN,
  'buyers.upsert.archive': ADMIN,
  'grade_rates.upsert.add': ADMIN,
  'farmers.upsert.save': FIELD_ROLE,
  'farmers.delete.delete': FIELD_ROLE,
  'farms.upsert.save': FARM_MANAGERS,
  'farms.upsert.assign': ADMIN,
  'farms.delete.delete': FARM_MANAGERS,
  'crop_seasons.upsert.save': FARM_MANAGERS,
  'crop_seasons.upsert.set_status': FARM_MANAGERS,
  'observations.upsert.record': FARM_MANAGERS,
  'collections.upsert.record': COLLECTOR_ROLE,
  'collections.upsert.void': ['admin', 'collector'],
  'ledger_entries.upsert.record': ADMIN,
  'ledger_entries.upsert.correct': ADMIN,
  'ledger_entries.upsert.reverse': ADMIN,
  'trips.upsert.save': LOGISTICS_ROLE,
  'trips.upsert.change_status': LOGISTICS_ROLE,
  'stock_movements.upsert.receive': WAREHOUSE_ROLE,
  'stock_movements.upsert.dispatch': WAREHOUSE_ROLE,
  'stock_movements.upsert.adjust': WAREHOUSE_ROLE,
  'review_flags.upsert.mark_reviewed': ADMIN,
  'rejected_records.upsert.decide': ADMIN,
};

export const publicEndpointKeys = [
  'GET /health',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];

/** The actors whose sample request to each endpoint is served. */
export const actorsByEndpoint = {
  'POST /sync': EVERYONE,
  'GET /changes': EVERYONE,
  'GET /members/{memberId}/devices': ADMIN,
  'GET /devices/agent-sync': ADMIN,
  'POST /devices/revoke': ADMIN,
  'GET /audit': ADMIN,
  'PUT /photos/{observationId}': ['field'],
  'GET /photos/{observationId}/{photoId}': FARM_MANAGERS,
  'GET /weather': EVERYONE,
  'POST /farmers/import/parse': ADMIN,
  'GET /farmers/import/template': ADMIN,
  'GET /exports/row-counts': ADMIN,
  'GET /exports/registers/{register}': ADMIN,
  'GET /exports/farms': ADMIN,
};
