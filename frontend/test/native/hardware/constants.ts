/** The app config that a build would have embedded. */
export const expoConfig = { current: {} as object };

export const ExecutionEnvironment = { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' };

export default {
  executionEnvironment: ExecutionEnvironment.Bare,
  get expoConfig() {
    return { scheme: 'millwright', version: '1.2.3', ...expoConfig.current };
  },
};
