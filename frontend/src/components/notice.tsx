import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import { spacing, tones, type Tone } from '@/src/theme/tokens';
import { Box } from './box';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Inline } from './inline';
import { Text } from './text';

export type NoticeTone = 'error' | 'warning' | 'info' | 'success';

export interface NoticeProps {
  tone: NoticeTone;
  title?: string;
  message?: string;
  icon?: IconName;
  actions?: readonly { label: string; onPress: () => void }[];
  children?: ReactNode;
  testID?: string;
}

const looks: Record<NoticeTone, { accent: Tone; glyph: IconName }> = {
  error: { accent: 'red', glyph: 'close-circle' },
  warning: { accent: 'amber', glyph: 'alert-circle' },
  info: { accent: 'blue', glyph: 'information-circle' },
  success: { accent: 'green', glyph: 'checkmark-circle' },
};

export function Notice({
  tone,
  title,
  message,
  icon,
  actions = [],
  children,
  testID,
}: NoticeProps): ReactElement {
  const { accent, glyph } = looks[tone];
  const urgent = tone === 'error';
  useAnnouncement(urgent && [title, message].filter(Boolean).join('. '));
  return (
    <Card tone={accent} testID={testID}>
      <Box role={urgent ? 'alert' : 'status'} aria-live={urgent ? 'assertive' : 'polite'} style={styles.body}>
        <Icon name={icon ?? glyph} size={22} color={tones[accent].color} />
        <Box style={styles.words}>
          {title ? (
            <Text variant="strong" tone={accent}>
              {title}
            </Text>
          ) : null}
          {message ? <Text style={styles.message}>{message}</Text> : null}
          {children}
        </Box>
      </Box>
      {actions.length > 0 && (
        <Inline>
          {actions.map((action) => (
            <Button key={action.label} variant="outline" {...action} style={styles.action} />
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1, gap: 2 },
  message: { fontSize: 15 },
  action: { flexGrow: 1 },
});
