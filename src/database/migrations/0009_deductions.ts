export const deductionsMigration = ``;
