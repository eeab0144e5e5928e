export const openShareSheet = undefined;
