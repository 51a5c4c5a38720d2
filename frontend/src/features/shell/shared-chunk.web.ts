declare global {
  /** Expo's loader of split bundles. It fetches each one once, and again after a failure. */
  var __loadBundleAsync: (path: string) => Promise<void>;
}

// scripts/finish-web-export.mjs leaves this tag in place of the script of code that lazy screens share.
const sharedChunk = document.getElementById('shared-chunk')?.dataset.src;

if (sharedChunk) {
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = async (path) => {
    await load(sharedChunk);
    await load(path);
  };
}

export {};
