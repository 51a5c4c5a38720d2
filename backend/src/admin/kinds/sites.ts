import { randomUUID } from 'node:crypto';

import { always, checked, code, text, whenNew } from '../cells/columns';
import { importLimits } from '../import/limits';
import type { Kind } from './kind';
import { eachRow, inCodeOrder, required, save } from './rows';
import { sopCopies } from './sop-copies';

/** Abbreviations such as BST are refused: that one is taken to mean Bangladesh. */
function timeZoneNamed(name: string): string | undefined {
  if (!/^(utc|\w+\/.+)$/i.test(name)) return undefined;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Asia/Kolkata resolves to its former name, Asia/Calcutta.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return undefined;
  }
}

const currencyNamed = (name: string): string | undefined =>
  Intl.supportedValuesOf('currency').find((currency) => currency === name.toUpperCase());

const columns = {
  code: always(code('The key')),
  name: whenNew(text('As people know it')),
  timeZone: whenNew(checked('Such as Europe/London', 'a time zone such as Europe/London', timeZoneNamed)),
  currency: whenNew(checked('Such as GBP', 'a currency code such as GBP or USD', currencyNamed)),
};

export const sites: Kind<typeof columns> = {
  name: 'sites',
  about: 'Each user sees one site only',
  columns,
  rowLimit: importLimits.rows,
  reads: ['sop'],

  async apply(rows, plan) {
    const { catalogue } = plan;
    const copies = sopCopies(catalogue);
    const sopCodes = new Set(catalogue.all('sop').map(({ record }) => record.code));
    await eachRow(rows, plan, ['code'], (given) => {
      const before = catalogue.find('site', given.code);
      const stored = before?.record;
      const record = {
        id: stored?.id ?? randomUUID(),
        code: stored?.code ?? given.code,
        name: required(given.name ?? stored?.name, 'name'),
        timeZone: required(given.timeZone ?? stored?.timeZone, 'timeZone'),
        currency: required(given.currency ?? stored?.currency, 'currency'),
      };
      for (const sopCode of sopCodes) copies.idAt(record.id, sopCode, 'code');
      return save(plan, 'site', before, { siteId: record.id, record });
    });
  },

  exported: ({ catalogue }) =>
    inCodeOrder(catalogue, 'site').map(({ siteId, record }) => ({ siteId, values: record })),
};
