export const reportsMigration = ``;
