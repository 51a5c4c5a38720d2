import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Text } from '@/src/components/text';
import { TextField } from '@/src/components/text-field';
import { checkPassword } from '@/src/data/session-actions';
import { useSingleRun } from '@/src/hooks/use-single-run';

/** Shows its children once the server accepts the account's password, so a passer-by cannot replace a PIN. */
export function PasswordGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('signing');
  const [password, setPassword] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const [accepted, setAccepted] = useState(false);
  const { run, busy, error } = useSingleRun();

  async function check(): Promise<void> {
    if (password === '') return setRefusal(t('password.missing'));
    const result = await checkPassword(password);
    if (result.ok) setAccepted(true);
    else setRefusal(result.message);
  }

  if (accepted) return <>{children}</>;
  return (
    <>
      <Text tone="neutral">{t('password.why')}</Text>
      <TextField
        kind="password"
        label={t('password.label')}
        error={error ?? refusal}
        value={password}
        onChangeText={setPassword}
        autoFocus
        onSubmitEditing={() => run(check)}
      />
      <Button label={t('password.continue')} busy={busy} onPress={() => run(check)} />
    </>
  );
}
