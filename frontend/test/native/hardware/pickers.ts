const cancelled = async (_options?: object): Promise<object> => ({ canceled: true, assets: null });

export const launchImageLibraryAsync = jest.fn(cancelled);
export const getDocumentAsync = jest.fn(cancelled);
export const getPendingResultAsync = jest.fn(async (): Promise<object | null> => null);
