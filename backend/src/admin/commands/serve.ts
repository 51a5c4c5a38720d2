import { dataDir, trustedProxies, warnIfEmpty, withStore } from '../settings';

interface ServeOptions {
  port: number;
  host: string;
  webRoot: string;
  demo?: boolean;
}

const signals = ['SIGINT', 'SIGTERM'] as const;

async function runUntilSignal(server: { url: string; close(): Promise<void> }): Promise<void> {
  // The listeners stay, since npm passes on a Ctrl-C that the terminal has delivered already.
  const signalled = new Promise((resolve) => signals.forEach((signal) => process.on(signal, resolve)));
  console.log(`Millwright is serving at ${server.url}`);
  await signalled;
  await server.close();
}

export async function serve({ demo, ...options }: ServeOptions): Promise<void> {
  if (demo) {
    const { serveDemo } = await import('../../demo/serve-demo');
    return runUntilSignal(await serveDemo({ dataDir: dataDir(), ...options }));
  }
  const { startServer } = await import('../../server');
  await withStore(async (store) => {
    await warnIfEmpty(store);
    await runUntilSignal(await startServer({ store, trustProxy: trustedProxies(), ...options }));
  });
}
