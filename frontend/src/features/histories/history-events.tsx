import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box } from '@/src/components/box';
import { Section } from '@/src/components/section';
import { TimelineRow } from '@/src/components/timeline-row';
import { useFormat } from '@/src/data/use-format';
import type { HistoryEvent } from './describe-history';

interface HistoryEventsProps {
  title: string;
  events: readonly HistoryEvent[];
}

export function HistoryEvents({ title, events }: HistoryEventsProps): ReactElement | null {
  const { dateTime } = useFormat();
  if (events.length === 0) return null;
  return (
    <Section title={title}>
      <Box>
        {events.map(({ detail, at, link, ...event }, index) => (
          <TimelineRow
            key={index}
            {...event}
            subtitle={[detail, dateTime(at)].filter(Boolean).join('\n')}
            onPress={link && (() => router.push(link))}
            first={index === 0}
            last={index === events.length - 1}
          />
        ))}
      </Box>
    </Section>
  );
}
