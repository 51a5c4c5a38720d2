import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/src/components/chip-group';
import type { Scope } from './use-scope';

export function ScopeChoice({
  scope,
  showLabel,
}: {
  scope: Scope;
  showLabel?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('assets');
  const offered = { asset: true, components: scope.familyIds.length > 1, parent: Boolean(scope.parent) };
  const options = (['asset', 'components', 'parent'] as const)
    .filter((value) => offered[value])
    .map((value) => ({ value, label: t(`scope.${value}`) }));
  if (options.length < 2) return null;
  return (
    <ChipGroup
      label={t('scope.label')}
      value={scope.value}
      onChange={scope.choose}
      {...{ options, showLabel }}
    />
  );
}
