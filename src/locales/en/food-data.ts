export const foodData = {} as const;
