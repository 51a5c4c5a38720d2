import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/src/components/columns';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { usePlanningLists } from '@/src/features/planning/planning-lists';

/** Overrides come first, because an engineer is standing at the machine until one is granted. */
const queues = [
  { view: 'overrides', icon: 'key', tone: 'amber' },
  { view: 'requests', icon: 'megaphone', tone: 'blue' },
  { view: 'unassigned', icon: 'people', tone: 'blue' },
] as const;

export function WaitingForDecision(): ReactElement | null {
  const { t } = useTranslation('home');
  const lists = usePlanningLists();
  const waiting = queues.filter(({ view }) => lists[view].length > 0);
  if (waiting.length === 0) return null;

  return (
    <Section title={t('waiting.title')}>
      <Columns minWidth={280}>
        {waiting.map(({ view, ...look }) => (
          <Row
            key={view}
            {...look}
            title={t(`waiting.${view}`, { count: lists[view].length })}
            onPress={() => router.navigate(`/planning?show=${view}`)}
          />
        ))}
      </Columns>
    </Section>
  );
}
