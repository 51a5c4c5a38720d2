export const directHistory = {} as const;
