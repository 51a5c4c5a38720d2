import { costOf, isPositive, type PartUse } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { Row } from '@/src/components/row';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { dotted } from '@/src/components/dotted';
import { addPartLine, removePartLine } from './part-intents';
import type { WorkSectionProps } from './section-props';
import { submitTap } from './submit-tap';

interface PartUseRowProps extends WorkSectionProps {
  use: PartUse;
  onChange: (partId: string) => void;
}

export function PartUseRow({ editor, readOnly, use, onChange }: PartUseRowProps): ReactElement {
  const { t } = useTranslation('work');
  const format = useFormat();
  const { user } = useMe();
  const { partId, nonStockDescription, qty, held, lines } = use;
  const part = useRecord('part', partId);
  const name = part?.name ?? nonStockDescription ?? t('parts.unknown');
  const [line] = lines;

  function control(): ReactElement | undefined {
    if (readOnly || !line) return undefined;
    if (partId) {
      const label = t('parts.change', { part: name });
      return <IconButton plain icon="swap-vertical" label={label} onPress={() => onChange(partId)} />;
    }
    if (line.userId !== user.id) return undefined;
    const remove = (): void =>
      void submitTap(editor, [removePartLine(line.id)], {
        message: t('parts.removed', { part: name }),
        undo: addPartLine(editor.id, { action: 'issue', nonStockDescription, qty, unitCost: line.unitCost }),
      });
    return (
      <IconButton plain icon="trash-outline" label={t('parts.remove', { part: name })} onPress={remove} />
    );
  }

  const returned = lines.some(({ action }) => action === 'return') && t('parts.allReturned');
  const amounts = [
    isPositive(qty) ? format.quantity(qty, part?.uom) : returned,
    isPositive(held) && t('parts.reserved', { qty: format.quantity(held) }),
    partId ? part?.code : t('parts.nonStockTag'),
  ];
  return (
    <Row
      bare
      title={name}
      subtitle={dotted(amounts)}
      figure={format.money(costOf([], lines).partsCost)}
      trailing={control()}
    />
  );
}
