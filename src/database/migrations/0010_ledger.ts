export const ledgerMigration = ``;
