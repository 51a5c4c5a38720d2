import { inPosition, isPositive, partUses } from '@millwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Chip } from '@/src/components/chip';
import { Inline } from '@/src/components/inline';
import { Section } from '@/src/components/section';
import { useRecord } from '@/src/data/use-records';
import { NonStockSheet } from './non-stock-sheet';
import { PartPickerSheet } from './part-picker-sheet';
import { PartSuggestion, useSuggestedParts } from './part-suggestions';
import { PartUseRow } from './part-use-row';
import { numbered, type WorkSectionProps } from './section-props';
import { StockPartSheet } from './stock-part-sheet';
import { useOpenSheet } from './use-open-sheet';
import { useWorkSelect } from './work-editor';

interface PartsSectionProps extends WorkSectionProps {
  assetId?: string;
  /** Parts to suggest ahead of the asset's usual ones. */
  suggestedIds?: readonly string[];
  /** Only what is still reserved, to issue or release. */
  reservedOnly?: boolean;
}

type PartsSheet = { kind: 'pick' | 'nonStock' | 'stock'; partId?: string };

const noIds: readonly string[] = [];

export const PartsSection = memo(function PartsSection(props: PartsSectionProps): ReactElement | null {
  const { editor, readOnly, step, assetId, suggestedIds = noIds, reservedOnly } = props;
  const { t } = useTranslation('work');
  const lines = useWorkSelect(editor, (records) => records.list('partLine', 'parent', editor.id));
  const suggested = useSuggestedParts(assetId, suggestedIds);
  const [sheet, openSheet, closeSheet] = useOpenSheet<PartsSheet>(editor.id, 'parts');
  const part = useRecord('part', sheet?.partId);
  const uses = partUses(inPosition(lines)).filter(({ held }) => !reservedOnly || isPositive(held));
  const adding = !readOnly && !reservedOnly;
  if (!adding && uses.length === 0) return null;

  const openPart = (partId: string): void => openSheet({ kind: 'stock', partId });
  return (
    <Section
      title={numbered(step, t(reservedOnly ? 'parts.stillReserved' : 'parts.title'))}
      aside={adding && suggested.length > 0 ? t('parts.usedBefore') : undefined}
      testID="work-parts"
    >
      {/* Above the lines, so that a chip stays under the thumb when it adds one. */}
      {adding && (
        <Inline>
          {suggested.map((one) => (
            <PartSuggestion key={one.id} editor={editor} part={one} />
          ))}
          <Chip icon="search" label={t('parts.add')} onPress={() => openSheet({ kind: 'pick' })} />
        </Inline>
      )}
      {uses.length > 0 && (
        <Card flush>
          {uses.map((use) => (
            <PartUseRow key={use.lines[0]?.id} {...{ editor, readOnly, use }} onChange={openPart} />
          ))}
        </Card>
      )}
      <PartPickerSheet
        open={sheet?.kind === 'pick'}
        onClose={closeSheet}
        onPick={({ id }) => openPart(id)}
        view={editor.view}
        footer={
          <Button
            variant="outline"
            icon="add"
            label={t('parts.nonStock')}
            onPress={() => openSheet({ kind: 'nonStock' })}
          />
        }
      />
      {sheet?.kind === 'nonStock' && <NonStockSheet editor={editor} onClose={closeSheet} />}
      {part && (
        <StockPartSheet
          editor={editor}
          part={part}
          use={uses.find(({ partId }) => partId === part.id)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
});
