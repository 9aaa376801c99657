export const importErrorMessages = {} as const;
