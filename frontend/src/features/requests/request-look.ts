import type { WorkRequest } from '@millwright/domain';
import type { Pill } from '@/src/components/status-pill';
import { i18n } from '@/src/i18n';

const tones = {
  submitted: 'amber',
  accepted: 'blue',
  declined: 'red',
  done: 'green',
  cancelled: 'neutral',
} as const;

export const standingOf = ({ outcome, status }: WorkRequest): keyof typeof tones => outcome ?? status;

export const isOpenRequest = ({ outcome, status }: WorkRequest): boolean => status !== 'declined' && !outcome;

export const requestPill = (request: WorkRequest): Pill => ({
  label: i18n.t(`requests:status.${standingOf(request)}`),
  tone: tones[standingOf(request)],
});
