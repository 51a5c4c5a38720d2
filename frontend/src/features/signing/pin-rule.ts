export const PIN_LENGTH = { min: 4, max: 12 } as const;

export const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`);
