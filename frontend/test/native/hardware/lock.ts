export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const getEnrolledLevelAsync = jest.fn(async () => SecurityLevel.BIOMETRIC_STRONG);
export const authenticateAsync = jest.fn(async (_options: object): Promise<object> => ({ success: true }));

export function failNextPrompt(error: string) {
  authenticateAsync.mockResolvedValueOnce({ success: false, error });
}
