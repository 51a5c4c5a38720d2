export type Schemas = typeof import('./schemas');

let loaded: Schemas | undefined;

/** zod is loaded on first use, so that the first screen draws without it. */
export async function loadSchemas(): Promise<Schemas> {
  return (loaded ??= await import('./schemas'));
}
