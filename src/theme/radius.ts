export const radius = { sm: 8, md: 14, lg: 20, xl: 30, pill: 999 } as const;
