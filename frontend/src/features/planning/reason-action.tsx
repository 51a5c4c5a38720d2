import { limits, type Intent, type Signature } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/button';
import { showToast } from '@/src/components/toast';
import { useSubmit } from '@/src/data/use-submit';
import { ReasonSheet } from '@/src/features/histories/reason-sheet';

interface ReasonActionProps {
  label: string;
  title: string;
  hint: string;
  action: string;
  savedMessage: string;
  draftKey: string;
  intentOf: (reason: string, signature?: Signature) => Intent;
}

/** A button for a change that needs a reason and a signature. */
export function ReasonAction({ label, savedMessage, intentOf, ...sheet }: ReasonActionProps): ReactElement {
  const { submit, error, clearError } = useSubmit();
  const [asking, setAsking] = useState(false);

  async function save(reason: string, signature?: Signature): Promise<boolean> {
    const saved = await submit(intentOf(reason, signature));
    if (saved) showToast({ message: savedMessage });
    return saved;
  }

  function close(): void {
    clearError();
    setAsking(false);
  }

  return (
    <>
      <Button variant="danger" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          signed
          danger
          {...sheet}
          maxLength={limits.longText}
          error={error}
          onSubmit={save}
          onClose={close}
        />
      )}
    </>
  );
}
