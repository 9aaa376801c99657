export const retentionMigration = ``;
