import type { WorkHistory } from '@millwright/domain';
import type { ReactElement } from 'react';
import { PartsSection } from '@/src/features/work/parts-section';
import { useRecordedWork } from '@/src/features/work/work-editor';

/** A reservation can be issued or released until its history is approved, which releases what is left. */
export function ReservedParts({ history }: { history: Pick<WorkHistory, 'id'> }): ReactElement {
  return <PartsSection editor={useRecordedWork(history.id)} reservedOnly />;
}
