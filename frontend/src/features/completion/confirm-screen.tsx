import { assetLabel, hasTag, toInstant } from '@millwright/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { WarningBanner } from '@/src/components/warning-banner';
import { useDraft } from '@/src/data/use-draft';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useTagLookup } from '@/src/data/use-tag-lookup';
import { jobNumber } from '@/src/features/jobs/job-look';
import type { Scan, Verdict } from '@/src/features/scanner/scan';
import { Scanner } from '@/src/features/scanner/scanner';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import { completionDraftKey, emptyDraft, proofOf, withProof, type Proof } from './completion-draft';
import { Emphasis } from './emphasis';
import { JobGate, type StepProps } from './job-gate';
import { mismatchOf, type Mismatch } from './mismatch';
import { OverrideOffer } from './override-offer';
import { OverridePanel } from './override-panel';

export function ConfirmScreen(): ReactElement {
  return <JobGate step={Confirm} />;
}

function Confirm({ job, asset, signed }: StepProps): ReactElement {
  const { t } = useTranslation('completion');
  const { user } = useMe();
  const { records } = useEngine();
  const lookUp = useTagLookup();
  const [draft, setDraft] = useDraft(completionDraftKey(job.id), emptyDraft);
  const [openedAt] = useState(() => toInstant(Date.now()));
  const [confirmed, setConfirmed] = useState(false);
  const [mismatch, setMismatch] = useState<Mismatch>();
  const [overriding, setOverriding] = useState(false);

  const name = assetLabel(asset);
  const whereabouts = { asset: [name, asset.location].filter(Boolean).join(', ') };
  const scanned = mismatch && t(`confirm.scanned.${mismatch.kind}`, { name: mismatch.name ?? '' });
  const needed = t('confirm.need', whereabouts);
  useAnnouncement(scanned && `${scanned} ${needed}`);

  if (signed) return <Redirect href={`/job/${job.id}/done`} />;
  if (confirmed || proofOf(draft, job, user.id, openedAt)) return <Redirect href={`/job/${job.id}/review`} />;

  const confirm = (proof: Proof['payload']): void => {
    setDraft((kept) => withProof(kept, job, proof));
    setConfirmed(true);
  };

  const judge = ({ values, method }: Scan): Verdict => {
    const value = values.find((candidate) => hasTag(asset, candidate));
    if (value === undefined) {
      setMismatch(mismatchOf(records, asset, values, lookUp(values)));
      return 'wrong';
    }
    confirm({ scan: { value, method, at: toInstant(Date.now()) } });
    return 'right';
  };

  const guidance =
    asset.tagValues.length > 0 ? (
      <Emphasis sentence={t('confirm.aim', whereabouts)} name={name} />
    ) : (
      <Notice tone="warning" title={t('confirm.untagged')} message={t('confirm.untaggedHint')} />
    );

  return (
    <Screen
      title={t('confirm.title')}
      subtitle={t('step', { number: jobNumber(job), step: 1 })}
      pinned={<WarningBanner warnings={asset.warnings} />}
    >
      <OverridePanel job={job} />
      <Scanner
        onScan={judge}
        paused={overriding}
        message={
          scanned ? (
            <Notice tone="error" title={t('confirm.wrong')}>
              <Emphasis sentence={scanned} name={mismatch?.name} />
              <Emphasis sentence={needed} name={name} />
            </Notice>
          ) : (
            guidance
          )
        }
        footer={
          <OverrideOffer
            job={job}
            open={overriding}
            onOpenChange={setOverriding}
            onOverride={(overrideReason) => confirm({ overrideReason })}
          />
        }
      />
    </Screen>
  );
}
