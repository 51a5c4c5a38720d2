import { assetLabel } from '@millwright/domain';
import { Redirect, router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '@/src/components/button';
import { ChipGroup } from '@/src/components/chip-group';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { WarningBanner } from '@/src/components/warning-banner';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useRecord, useSelect } from '@/src/data/use-records';
import { jobNumber } from '@/src/features/jobs/job-look';
import { hasRunLong } from '@/src/features/jobs/use-job-timer';
import { SignButton } from '@/src/features/signing/sign-button';
import { DowntimeField } from '@/src/features/work/downtime-field';
import { TimeSection } from '@/src/features/work/time-section';
import { TimeSheet } from '@/src/features/work/time-sheet';
import { useRecordedWork } from '@/src/features/work/work-editor';
import { AccountField } from './account-field';
import { timeIfSigned } from './crew-time';
import { JobGate, type StepProps } from './job-gate';
import { JobNews } from './job-news';
import { ProofCard } from './proof-card';
import { ReviewFigures } from './review-figures';
import { useCompletion } from './use-completion';

export function ReviewScreen(): ReactElement {
  return <JobGate step={ReviewUnlessSigned} />;
}

function ReviewUnlessSigned(props: StepProps): ReactElement {
  return props.signed ? <Redirect href={`/job/${props.job.id}/done`} /> : <Review {...props} />;
}

function Review(props: StepProps): ReactElement {
  const { job, asset } = props;
  const { t } = useTranslation(['completion', 'common']);
  const { user } = useMe();
  const { personName } = useFormat();
  const { now, draft, edit, proof, texts, downtimeMinutes, errors, refusal, check, complete } =
    useCompletion(props);
  const editor = useRecordedWork(job.id);
  const summary = useRecord('assetSummary', asset.id);
  const timer = useRecord('timer', user.id);
  const time = useSelect((records) => timeIfSigned(records, job.id, user.id, now), [job.id, user.id, now]);
  // It stays once time is added, so that a slip can be corrected on the spot.
  const [asksForTime] = useState(time.length === 0);
  const [checkingTimer, setCheckingTimer] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const fieldsTop = useRef(0);

  const longTimer = timer?.parentId === job.id && hasRunLong(timer) ? timer : undefined;
  const downtimeBy = job.downtimeEntries?.at(-1)?.userId;
  const colleaguesFigure = downtimeBy !== user.id && texts.downtime === String(job.downtimeMinutes);
  const scan = (): void => router.replace(`/job/${job.id}/confirm`);

  async function validate(): Promise<boolean> {
    if (longTimer) setCheckingTimer(true);
    else if (await check()) return true;
    else scroller.current?.scrollTo({ y: fieldsTop.current, animated: false });
    return false;
  }

  const footer = proof ? (
    <>
      {refusal ? <Notice tone="error" message={refusal} /> : null}
      <SignButton
        label={t(job.status === 'completed' ? 'review.signPart' : 'review.sign')}
        reason={t('review.signReason', { number: jobNumber(job) })}
        caption={t('review.signCaption')}
        validate={validate}
        onSigned={complete}
      />
    </>
  ) : (
    <Button icon="scan" label={t('review.scanAgain')} onPress={scan} />
  );

  return (
    <Screen
      title={t('review.title')}
      subtitle={t('step', { number: jobNumber(job), step: 2 })}
      pinned={<WarningBanner warnings={asset.warnings} />}
      scrollRef={scroller}
      footer={footer}
    >
      <ProofCard
        {...{ asset, proof }}
        ranOut={Boolean(draft.scan)}
        onScanInstead={() => {
          edit({ overrideReason: undefined });
          scan();
        }}
      />
      {draft.resign && proof ? <Notice tone="info" message={t('review.resign')} /> : null}
      <JobNews job={job} />
      {longTimer && (
        <Notice
          tone="warning"
          title={t('review.longTimer')}
          actions={[{ label: t('review.checkTimer'), onPress: () => setCheckingTimer(true) }]}
        />
      )}
      <ReviewFigures jobId={job.id} time={time} downtimeMinutes={downtimeMinutes} />
      {time.length === 0 && (
        <Notice tone="warning" icon="time" title={t('review.noTime')} message={t('review.noTimeHint')} />
      )}
      {asksForTime && <TimeSection editor={editor} />}
      <Section
        title={t('review.downtime')}
        aside={colleaguesFigure && t('review.downtimeBy', { name: personName(downtimeBy) })}
        onLayout={({ nativeEvent }) => (fieldsTop.current = nativeEvent.layout.y)}
      >
        <DowntimeField
          workId={job.id}
          value={texts.downtime}
          onChange={(text) => edit({ downtime: { text, inPlaceOf: job.downtimeMinutes } })}
          error={errors.downtime}
        />
        {asset.status === 'down' && (
          <ChipGroup
            showLabel
            label={t('review.running', { asset: assetLabel(asset) })}
            options={[
              { value: true, label: t('review.markRunning'), icon: 'play' },
              { value: false, label: t('review.stillDown'), tone: 'amber' },
            ]}
            value={draft.markRunning}
            onChange={(markRunning) => edit({ markRunning })}
          />
        )}
      </Section>
      <Section title={t('review.account')} aside={t('common:optional')}>
        {(['cause', 'actionTaken'] as const).map((field) => (
          <AccountField
            key={field}
            field={field}
            value={texts[field]}
            onChange={(text) => edit({ [field]: text })}
            earlier={field === 'cause' ? summary?.causes : summary?.actions}
            error={errors[field]}
          />
        ))}
      </Section>
      {checkingTimer && longTimer && (
        <TimeSheet editor={editor} timer={longTimer} onClose={() => setCheckingTimer(false)} />
      )}
    </Screen>
  );
}
