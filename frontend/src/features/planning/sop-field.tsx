import { compareText, type Sop } from '@millwright/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { PickerSheet } from '@/src/components/picker-sheet';
import { SelectField } from '@/src/components/select-field';
import { useAll, useRecord } from '@/src/data/use-records';

interface SopFieldProps {
  value: string;
  onChange: (sop?: Sop) => void;
}

export function SopField({ value, onChange }: SopFieldProps): ReactElement {
  const { t } = useTranslation('planning');
  const [picking, setPicking] = useState(false);
  const all = useAll('sop');
  const sops = useMemo(() => [...all].sort((a, b) => compareText(a.title, b.title)), [all]);
  const chosen = useRecord('sop', value || undefined);
  return (
    <>
      <SelectField
        label={t('create.sop')}
        value={chosen?.title}
        placeholder={t('create.noSop')}
        onPress={() => setPicking(true)}
        trailing={
          chosen && <IconButton plain icon="close" label={t('create.removeSop')} onPress={() => onChange()} />
        }
      />
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('create.sop')}
        items={sops}
        keyOf={({ id }) => id}
        selectedKey={value}
        describe={({ title, code, steps }) => ({
          title,
          subtitle: t('create.sopSteps', { code, count: steps.length }),
        })}
        onPick={(sop) => {
          onChange(sop);
          setPicking(false);
        }}
      />
    </>
  );
}
