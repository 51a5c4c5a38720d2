import { limits } from '@millwright/domain';

import { keyOf } from '../../key-of';
import { quoted, reject } from '../cells/cell-problem';
import { always, code, text, whenNew, yesNo } from '../cells/columns';
import { wordKey } from '../cells/text';
import type { Catalogue } from '../import/catalogue';
import { importLimits } from '../import/limits';
import type { Row } from '../import/table';
import type { Kind } from './kind';
import { inCodeOrder, required } from './rows';
import { sopCopies, type SopText } from './sop-copies';

const columns = {
  code: always(code('The key, repeated on each of its rows')),
  title: whenNew(text('On at least one of its rows')),
  step: text("One task. The rows replace the SOP's steps, in the file's order"),
  mandatory: yesNo('Whether the job needs it done. New steps are not mandatory'),
};

type Rows = Row<typeof columns>[];

function titleIn(rows: Rows): string | undefined {
  const [title, other] = new Set(rows.flatMap(({ values }) => values.title ?? []));
  if (title && other) reject(`the SOP has two titles, ${quoted(title)} and ${quoted(other)}`, 'title');
  return title;
}

function sopFrom(catalogue: Catalogue, sopCode: string, rows: Rows): SopText {
  const stored = catalogue.find('sop', sopCode)?.record;
  const wasMandatory = new Map(stored?.steps.map((step) => [step.text, step.mandatory]));
  const steps = rows.flatMap(({ values: { step, mandatory } }) =>
    step ? { text: step, mandatory: mandatory ?? wasMandatory.get(step) ?? false } : [],
  );
  if (steps.length > limits.linesPerChange)
    reject(`the SOP has more than ${limits.linesPerChange} steps`, 'step');
  return {
    code: stored?.code ?? sopCode,
    title: required(titleIn(rows) ?? stored?.title, 'title'),
    steps: steps.length > 0 ? steps : required(stored?.steps, 'step'),
  };
}

/** A slip in one row's code would otherwise take that step out of its SOP unnoticed. */
function refuseNearCode(codesSeen: Map<string, string>, sop: SopText): void {
  const likeness = `${wordKey(sop.code)} ${sop.title}`;
  const other = codesSeen.get(likeness);
  if (other)
    reject(`${quoted(sop.code)} and ${quoted(other)} have one title and differ only in punctuation`, 'code');
  codesSeen.set(likeness, sop.code);
}

export const sops: Kind<typeof columns> = {
  name: 'sops',
  about: 'Procedures and inspection checklists, a row per step, shared by every site',
  columns,
  rowLimit: importLimits.rows,
  reads: ['sop'],

  async apply(rows, { catalogue, problems, tally }) {
    const allSites = catalogue.all('site');
    if (allSites.length === 0 && rows.length > 0)
      throw new Error('There is no site yet. Import sites first.');
    const byCode = new Map<string, Rows>();
    for (const row of rows) {
      const key = keyOf(row.values.code);
      if (!byCode.get(key)?.push(row)) byCode.set(key, [row]);
      if (row.values.step === null) problems.add(row.number, 'step', 'is empty');
    }

    const copies = sopCopies(catalogue);
    const codesSeen = new Map<string, string>();
    for (const group of byCode.values()) {
      const { number, values, rejected } = group[0] as Rows[number];
      try {
        const sop = sopFrom(catalogue, values.code, group);
        refuseNearCode(codesSeen, sop);
        const changed = allSites.filter(({ siteId }) => copies.put(siteId, sop)).length > 0;
        tally[!catalogue.find('sop', sop.code) ? 'added' : changed ? 'updated' : 'unchanged'] += 1;
      } catch (thrown) {
        problems.note(number, thrown, rejected);
      }
    }
  },

  exported: ({ catalogue }) =>
    [...new Map(inCodeOrder(catalogue, 'sop').map(({ record }) => [record.code, record])).values()].flatMap(
      (sop) =>
        sop.steps.map(({ text: step, mandatory }) => ({
          values: { code: sop.code, title: sop.title, step, mandatory },
        })),
    ),
};
