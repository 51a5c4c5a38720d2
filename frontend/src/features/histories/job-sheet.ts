import { assetLabel, hasKnownCost, type HistoryDetail, type Site } from '@millwright/domain';
import type { Pill } from '@/src/components/status-pill';
import { dotted } from '@/src/components/dotted';
import type { PdfBlock, PdfPage } from '@/src/features/pdf/pdf-page';
import {
  flagSentences,
  historyFacts,
  historyName,
  signatureEvents,
  trailEvents,
  type HistoryEvent,
} from './describe-history';
import { describePart, describeTime, taskNotes } from './describe-lines';
import type { SheetPhoto } from './sheet-photos';
import type { Wording } from './use-wording';

const stacked = (...lines: (string | false | undefined)[]): string => lines.filter(Boolean).join('\n');

function taskTable(wording: Wording, { tasks }: HistoryDetail): PdfBlock {
  const { t, format, nameOf } = wording;
  return {
    kind: 'table',
    title: t('record.tasks'),
    columns: [
      { label: t('pdf.task') },
      { label: t('pdf.result'), nowrap: true },
      { label: t('pdf.by'), nowrap: true },
      { label: t('pdf.when'), nowrap: true },
    ],
    rows: tasks.map((task) => [
      stacked(dotted([task.text, task.mandatory && t('record.mandatory')]), ...taskNotes(wording, task)),
      t(task.done ? 'record.done' : 'record.notDone'),
      nameOf(task.doneBy),
      task.doneAt ? format.dateTime(task.doneAt) : '',
    ]),
  };
}

function timeTable(wording: Wording, history: HistoryDetail): PdfBlock {
  const { t, format } = wording;
  const figures = [t('pdf.duration'), t('pdf.rate'), t('pdf.amount')];
  return {
    kind: 'table',
    title: t('record.time'),
    columns: [
      { label: t('pdf.engineer') },
      { label: t('pdf.when') },
      ...figures.map((label) => ({ label, figure: true })),
    ],
    rows: history.timeEntries.map((entry) => {
      const { name, span, remark, duration, rate, amount } = describeTime(wording, entry);
      return [name, stacked(span, remark), duration, rate, amount];
    }),
    total: [t('pdf.total'), '', format.minutes(history.minutes), '', format.money(history.labourCost)],
  };
}

function partTable(wording: Wording, history: HistoryDetail): PdfBlock {
  const { t, format } = wording;
  const figures = [t('pdf.quantity'), t('pdf.price'), t('pdf.amount')];
  return {
    kind: 'table',
    title: t('record.parts'),
    columns: [
      { label: t('pdf.part') },
      { label: t('pdf.movement'), nowrap: true },
      ...figures.map((label) => ({ label, figure: true })),
    ],
    rows: history.partLines.map((line) => {
      const { name, code, movement, quantity, price, amount } = describePart(wording, line);
      return [dotted([code, name]), movement, quantity, price, amount];
    }),
    total: [t('pdf.total'), '', '', '', format.money(history.partsCost)],
  };
}

const eventTable = ({ t, format }: Wording, title: string, events: HistoryEvent[]): PdfBlock => ({
  kind: 'table',
  title,
  columns: [{ label: t('pdf.event') }, { label: t('pdf.detail') }, { label: t('pdf.when'), nowrap: true }],
  rows: events.map((event) => [event.title, event.detail, format.dateTime(event.at)]),
});

interface Printing {
  site: Site;
  userId: string;
  at: string;
  stamp: Pill;
  unsent: boolean;
  photos: readonly (SheetPhoto & { source?: string })[];
}

export function jobSheet(wording: Wording, history: HistoryDetail, printing: Printing): PdfPage {
  const { t, format, records, nameOf } = wording;
  const { cause, actionTaken, imported } = history;
  const asset = records.get('asset', history.assetId);
  const name = historyName(wording, history);
  const { photos } = printing;
  const listed = history.attachments.filter(
    (file) => !photos.some((photo) => photo.storageKey === file.storageKey),
  );
  const footnote = t('pdf.footnote', {
    name: nameOf(printing.userId),
    when: format.dateTime(printing.at),
    revision: history.revision,
    zone: printing.site.timeZone,
  });
  return {
    fileTitle: [t('pdf.kind'), name, asset?.code].filter(Boolean).join(' '),
    site: printing.site.name,
    kind: dotted([t('pdf.kind'), name]),
    title: history.description,
    subtitle: dotted([asset && assetLabel(asset), asset?.location]),
    stamp: printing.stamp,
    blocks: [
      {
        kind: 'figures',
        figures: [
          hasKnownCost(history) && { label: t('record.cost'), value: format.money(history.cost) },
          !imported && { label: t('pdf.labour'), value: format.money(history.labourCost) },
          !imported && { label: t('record.parts'), value: format.money(history.partsCost) },
          {
            label: t(history.supplements ? 'record.extraDowntime' : 'record.downtime'),
            value: format.minutes(history.downtimeMinutes),
          },
        ],
      },
      { kind: 'facts', facts: historyFacts(wording, history) },
      {
        kind: 'facts',
        title: t('record.account'),
        facts: [
          cause && { label: t('record.cause'), value: cause },
          actionTaken && { label: t('record.action'), value: actionTaken },
        ],
      },
      { kind: 'list', title: t('flags.title'), items: flagSentences(wording, history) },
      taskTable(wording, history),
      timeTable(wording, history),
      partTable(wording, history),
      {
        kind: 'list',
        title: t('record.notes'),
        items: history.handoverNotes.map(({ userId, text }) => `${nameOf(userId)}: ${text}`),
      },
      { kind: 'list', title: t('record.attachments'), items: listed.map((file) => file.name) },
      eventTable(wording, t('record.signatures'), signatureEvents(wording, history)),
      eventTable(wording, t('record.trail'), trailEvents(wording, history)),
      { kind: 'photos', title: t('pdf.photos'), photos, missing: t('pdf.photoMissing') },
    ],
    footnote: [imported && t('record.imported'), footnote, printing.unsent && t('pdf.unsent')]
      .filter(Boolean)
      .join(' '),
  };
}
