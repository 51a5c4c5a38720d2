import type { ReactElement } from 'react';
import { Text } from '@/src/components/text';

/** A sentence with one name in it set in bold. */
export function Emphasis({ sentence, name }: { sentence: string; name?: string }): ReactElement {
  const start = name ? sentence.indexOf(name) : -1;
  if (!name || start < 0) return <Text>{sentence}</Text>;
  return (
    <Text>
      {sentence.slice(0, start)}
      <Text variant="strong">{name}</Text>
      {sentence.slice(start + name.length)}
    </Text>
  );
}
