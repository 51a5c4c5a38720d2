import { type Asset, assetLabel, isOutstanding, type WorkOrder } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/src/components/button';
import { FigureTile } from '@/src/components/figure-tile';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useDraftForm } from '@/src/data/use-draft-form';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { typedDowntime } from '@/src/features/forms/typed-fields';
import { DowntimeField } from '@/src/features/work/downtime-field';
import { FormSheet } from '@/src/features/work/form-sheet';
import { submitTap } from '@/src/features/work/submit-tap';
import { useOpenSheet } from '@/src/features/work/use-open-sheet';
import { useWhen } from '@/src/features/work/use-when';
import type { WorkEditor } from '@/src/features/work/work-editor';

interface DowntimeProps {
  editor: WorkEditor;
  job: WorkOrder;
  asset?: Asset;
}

export function DowntimeTile(props: DowntimeProps): ReactElement {
  const { t } = useTranslation(['jobs', 'work']);
  const format = useFormat();
  const { job } = props;
  const [isOpen, open, close] = useOpenSheet<true>(job.id, 'downtime');
  const minutes = job.downtimeMinutes;
  const editable = isOutstanding(job);
  return (
    <>
      <FigureTile
        tone="amber"
        label={t('work:downtime.title')}
        value={minutes === undefined ? t('downtime.unset') : format.minutes(minutes)}
        caption={editable ? t(minutes === undefined ? 'downtime.set' : 'downtime.change') : undefined}
        onPress={editable ? () => open(true) : undefined}
        testID="job-downtime"
      />
      {isOpen && <DowntimeSheet {...props} onClose={close} />}
    </>
  );
}

const schema = z.object({ minutes: typedDowntime });

function DowntimeSheet({
  editor,
  job,
  asset,
  onClose,
}: DowntimeProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['jobs', 'work']);
  const format = useFormat();
  const { user } = useMe();
  const form = useDraftForm(`work:${job.id}:downtime`, {
    schema,
    defaultValues: { minutes: String(job.downtimeMinutes ?? '') },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'minutes' });
  const colleagues = job.downtimeEntries?.filter(({ userId }) => userId !== user.id) ?? [];
  return (
    <FormSheet
      title={t('work:downtime.title')}
      saveLabel={t('downtime.save')}
      {...{ form, onClose }}
      onSave={({ minutes }) =>
        editor.submit({
          entity: 'workOrder',
          op: 'update',
          payload: { id: job.id, downtimeMinutes: minutes },
        })
      }
    >
      <DowntimeField
        workId={job.id}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {colleagues.map(({ userId, minutes }) => (
        <Text key={userId} variant="caption">
          {t('downtime.enteredBy', { name: format.fullName(userId), minutes: format.minutes(minutes) })}
        </Text>
      ))}
      {asset && asset.status !== 'retired' && <AssetStatus editor={editor} asset={asset} />}
    </FormSheet>
  );
}

function AssetStatus({ editor, asset }: { editor: WorkEditor; asset: Asset }): ReactElement {
  const { t } = useTranslation('jobs');
  const when = useWhen();
  const down = asset.status === 'down';
  const label = assetLabel(asset);
  const state = asset.downSince
    ? t('downtime.isDown', { asset: label, since: when.moment(asset.downSince) })
    : t(down ? 'downtime.isDownUndated' : 'downtime.isRunning', { asset: label });
  const payload = { id: asset.id, status: down ? 'active' : 'down' } as const;
  return (
    <Section title={t('downtime.asset')}>
      <Text role="status">{state}</Text>
      <Button
        variant={down ? 'outline' : 'danger'}
        icon="power"
        label={t(down ? 'downtime.markRunning' : 'downtime.markDown')}
        onPress={() => void submitTap(editor, [{ entity: 'asset', op: 'update', payload }])}
      />
    </Section>
  );
}
