import { expect, test } from 'vitest';

import { explain } from '../../src/admin/explain';

test('a SQLite module that npm did not build gets the command that builds it', () => {
  const failure = new Error(
    'Cannot open millwright.db: Could not locate the bindings file. Tried:\n → build',
  );
  expect(explain(failure)).toMatch(/^The SQLite module was not built.*npm rebuild [^\n]*$/);
});
