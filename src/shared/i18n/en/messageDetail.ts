export const messageDetail = {} as const;
