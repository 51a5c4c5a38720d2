import { limits, type Signature, type WorkHistory } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { showToast } from '@/src/components/toast';
import { useSubmit } from '@/src/data/use-submit';
import { SignButton } from '@/src/features/signing/sign-button';
import { sizes, spacing } from '@/src/theme/tokens';
import { historyName } from './describe-history';
import { ReasonSheet } from './reason-sheet';
import { useWording } from './use-wording';

/** Approve and Reject. A decision names the revision that the supervisor read, never a later one. */
export function HistoryDecision({ history }: { history: WorkHistory }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { submit, error, clearError } = useSubmit();
  const [seen, setSeen] = useState(history);
  const [rejecting, setRejecting] = useState(false);

  const decide = async (
    status: 'approved' | 'rejected',
    signature: Signature | undefined,
    rejectReason?: string,
  ): Promise<boolean> => {
    const payload = { id: history.id, revision: seen.revision, status, rejectReason, signature };
    const saved = await submit({ entity: 'workHistory', op: 'update', payload });
    if (saved) showToast({ message: t(`decide.${status}`, { name: historyName(wording, history) }) });
    return saved;
  };

  const closeSheet = (): void => {
    clearError();
    setRejecting(false);
  };

  if (seen.revision !== history.revision) {
    const costs = { before: format.money(seen.cost), after: format.money(history.cost) };
    const acknowledge = (): void => {
      closeSheet();
      setSeen(history);
    };
    return (
      <Notice
        tone="warning"
        title={t('decide.changed')}
        message={seen.cost === history.cost ? t('decide.otherChange') : t('decide.costChanged', costs)}
        actions={[{ label: t('decide.reviewed'), onPress: acknowledge }]}
      />
    );
  }

  return (
    <>
      {error && !rejecting ? <Notice tone="error" message={error} /> : null}
      <Box style={styles.pair}>
        <Button
          variant="danger"
          label={t('decide.reject')}
          onPress={() => setRejecting(true)}
          style={styles.reject}
        />
        <Box style={styles.approve}>
          <SignButton
            label={t('decide.approve')}
            reason={t('decide.approveReason', { name: historyName(wording, history) })}
            onSigned={async (signature) => void (await decide('approved', signature))}
          />
        </Box>
      </Box>
      {rejecting && (
        <ReasonSheet
          signed
          danger
          title={t('decide.rejectTitle')}
          hint={t('decide.rejectHint')}
          action={t('decide.signReject')}
          draftKey={`reject:${history.id}`}
          maxLength={limits.longText}
          error={error}
          onSubmit={(reason, signature) => decide('rejected', signature, reason)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  reject: { flexGrow: 1, minHeight: sizes.primary },
  approve: { flexGrow: 2, flexBasis: 170 },
});
