import { build, type BuildOptions } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

export async function bundleForNode({ external = [], ...options }: BuildOptions): Promise<void> {
  await build({
    ...options,
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The package's only dependencies are the native modules, which cannot be bundled.
    external: [...Object.keys(manifest.dependencies), ...external],
    // The CommonJS libraries in the bundle load Node's own modules with `require`.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
}
