import type { WorkEditor } from './work-editor';

export interface WorkSectionProps {
  editor: WorkEditor;
  readOnly?: boolean;
  /** Its number among the sections of a form. */
  step?: number;
}

export const numbered = (step: number | undefined, title: string): string =>
  step === undefined ? title : `${step} · ${title}`;
