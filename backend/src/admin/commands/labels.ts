import { extname } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { readHoldings, siteNamed } from '../import/holdings';
import { counted } from '../import/problems';
import { inCodeOrder } from '../kinds/rows';
import { taggedEntities } from '../kinds/tags';
import type { Label } from '../labels/label';
import { withStore } from '../settings';
import { writeWhole } from '../write-whole';

const sheets: Record<string, (labels: Label[]) => Promise<string | Uint8Array>> = {
  '.pdf': async (labels) => (await import('../labels/pdf-sheet')).labelSheetPdf(labels),
  '.html': async (labels) => (await import('../labels/html-sheet')).labelSheetHtml(labels),
};

export async function runLabels(path: string, options: { site?: string }): Promise<void> {
  const draw = sheets[extname(path).toLowerCase()];
  if (!draw) throw new Error(`${path} must end in .pdf or .html.`);
  const { catalogue } = await withStore((store) => readHoldings(store, taggedEntities));
  const chosen = siteNamed(catalogue, options.site);
  const tagged = taggedEntities.flatMap((entity) => inCodeOrder(catalogue, entity));

  const labels = inCodeOrder(catalogue, 'site')
    .filter(({ siteId }) => !chosen || siteId === chosen.id)
    .flatMap((site) => tagged.filter(({ siteId }) => siteId === site.siteId))
    .filter(({ record }) => !('status' in record && record.status === 'retired'))
    .flatMap(({ record: { code, name, tagValues } }) =>
      tagValues.slice(0, 1).map((tag) => ({ code, name, tag })),
    );
  if (labels.length === 0) throw new Error('No asset, meter or part has a tag. Import assets first.');

  const sheet = await draw(labels);
  await writeWhole(path, (file) => pipeline([sheet], file));
  console.log(`Wrote ${counted(labels.length, 'label')} to ${path}. Print on A4 at actual size.`);
}
