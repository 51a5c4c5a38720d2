import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import type { Fix } from '@/src/data/use-kept-fix';
import { useRecord } from '@/src/data/use-records';

/** What was wrong and what was done about it, ready to be used again. */
export function HistoryAccount({ history }: { history: Fix }): ReactElement | null {
  const { t } = useTranslation('histories');
  const { id, assetId, cause, actionTaken } = history;
  const asset = useRecord('asset', assetId);
  if (!cause && !actionTaken) return null;

  const paragraphs = [
    { label: t('record.cause'), text: cause },
    { label: t('record.action'), text: actionTaken },
  ].filter(({ text }) => text);
  return (
    <Section title={t('record.account')}>
      <Card>
        {paragraphs.map(({ label, text }) => (
          <Box key={label}>
            <Text variant="caption">{label}</Text>
            <Text>{text}</Text>
          </Box>
        ))}
        {history.status !== 'rejected' && asset?.status !== 'retired' && (
          <Button
            variant="outline"
            icon="copy-outline"
            label={t('record.useFix')}
            onPress={() => router.push({ pathname: '/history/new', params: { assetId, from: id } })}
          />
        )}
      </Card>
    </Section>
  );
}
