import { assetLabel, type AssetFigures, type TimelineEntry, toInstant } from '@millwright/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/src/data/use-account';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import type { PdfBlock, PdfPage } from '@/src/features/pdf/pdf-page';
import { useSharePdf } from '@/src/features/pdf/use-share-pdf';
import { assetPill } from '../asset-status';
import { dotted } from '@/src/components/dotted';
import { costOfEntry, describeEntry } from '../timeline/describe-entry';
import { filterLabels } from '../timeline/filter-labels';
import { isHistory, mergeTimeline, type ServerRun } from '../timeline/merge-timeline';
import type { Timeline, TimelineView } from '../timeline/use-timeline';
import { costLines, meanTime } from './figure-words';

const rowsPerRequest = 500;
/** About a hundred pages, beyond which a phone's print service struggles. */
const mostRows = 2000;

/** Shares the history as it is scoped and filtered on screen, fetching the rows that have not been scrolled to. */
export function useShareHistory(
  { asset, scope, filter }: TimelineView,
  figures: AssetFigures,
): { share: (timeline: Timeline) => void; busy: boolean } {
  const { t } = useTranslation('assets');
  const { api, engine } = useAccount();
  const { user, site } = useMe();
  const onScreen = useFormat();
  // Others read the page, so nobody on it is "you".
  const format = { ...onScreen, personName: onScreen.fullName };
  const { share, busy } = useSharePdf();

  async function fetchRun(): Promise<ServerRun> {
    const entries: TimelineEntry[] = [];
    let cursor: string | null | undefined;
    while (cursor !== null && entries.length < mostRows) {
      const page = await api.assetWork(asset.id, { ...filter, scope, cursor, limit: rowsPerRequest });
      entries.push(...page.timeline);
      cursor = page.cursor;
    }
    return { entries, complete: cursor === null };
  }

  function row(entry: TimelineEntry): string[] {
    const { title, story, facts } = describeEntry(entry, format);
    const other = entry.assetId === asset.id ? undefined : engine.records.get('asset', entry.assetId);
    const state = isHistory(entry) && entry.status !== 'approved' && t(`filter.status.${entry.status}`);
    const work = dotted([other && assetLabel(other), title, story]);
    return [format.day(entry.at), work, dotted([facts, state]), costOfEntry(entry, format)];
  }

  const mean = (minutes: number | undefined): string =>
    minutes === undefined ? t('figures.tooLittle') : meanTime(minutes, format);

  const summary = (): PdfBlock[] => [
    {
      kind: 'figures',
      figures: [
        { label: t('figures.cost'), value: format.money(figures.cost) },
        { label: t('figures.repairs'), value: String(figures.recentRepairs) },
        { label: t('figures.betweenFailures'), value: mean(figures.meanMinutesBetweenFailures) },
        { label: t('figures.toRepair'), value: mean(figures.meanMinutesToRepair) },
      ],
    },
    {
      kind: 'facts',
      facts: [
        { label: t('pdf.cost'), value: dotted(costLines(figures, format)) },
        { label: t('filter.status.pending_approval'), value: format.money(figures.pendingCost) },
        { label: t('pdf.downtime'), value: format.minutes(figures.downtimeMinutes) },
      ],
    },
    { kind: 'list', title: t('pdf.warnings'), items: asset.warnings },
  ];

  async function build(timeline: Timeline): Promise<PdfPage> {
    const whole = timeline.reach === 'all' && !timeline.skipsNewer;
    const loaded = [...timeline.entries, ...timeline.beyond];
    const run = whole || timeline.offline ? undefined : await fetchRun();
    const { entries } = mergeTimeline(run, loaded, () => true);
    const capped = entries.length > mostRows || run?.complete === false;
    const conditions = filterLabels(filter, { records: engine.records, format, timeZone: site.timeZone });
    const filters = dotted([filter.q && `"${filter.q}"`, ...conditions.map(({ label }) => label)]);

    return {
      fileTitle: t('pdf.fileTitle', { code: asset.code }),
      site: site.name,
      kind: t('pdf.kind'),
      title: assetLabel(asset),
      subtitle: dotted([asset.location, scope !== 'asset' && t(`pdf.scope.${scope}`)]),
      stamp: assetPill(asset),
      blocks: [
        ...summary(),
        {
          kind: 'table',
          title: filters ? t('pdf.filtered', { filters }) : t('history.title'),
          columns: [
            { label: t('pdf.date'), nowrap: true },
            { label: t('pdf.work') },
            { label: t('pdf.details') },
            { label: t('pdf.cost'), figure: true },
          ],
          rows: entries.slice(0, mostRows).map(row),
          empty: t('pdf.noRows'),
        },
      ],
      footnote: [
        t('pdf.printed', { when: format.dateTime(toInstant(Date.now())), name: user.name }),
        capped && t('pdf.capped', { count: mostRows }),
        timeline.offline && t('pdf.deviceOnly'),
      ]
        .filter(Boolean)
        .join(' '),
    };
  }

  return { share: (timeline) => void share(() => build(timeline)), busy };
}
