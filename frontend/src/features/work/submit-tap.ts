import type { Intent } from '@millwright/domain';
import { showToast } from '@/src/components/toast';
import { haptics } from '@/src/device/haptics';
import type { WorkEditor } from './work-editor';

interface Receipt {
  message: string;
  undo?: Intent;
}

function showReceipt(editor: WorkEditor, { message, undo }: Receipt): void {
  showToast({ message, onUndo: undo && (() => void submitTap(editor, [undo])) });
}

/** Submits what a single tap means. There is no form to hold an error, so a refusal shows as a toast. */
export async function submitTap(editor: WorkEditor, intents: Intent[], receipt?: Receipt): Promise<boolean> {
  const refusal = await editor.submit(...intents);
  if (refusal) {
    haptics.wrong();
    showToast({ message: refusal, tone: 'red' });
    return false;
  }
  haptics.tick();
  if (receipt) showReceipt(editor, receipt);
  return true;
}
