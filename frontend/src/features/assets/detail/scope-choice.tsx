import type { AssetScope } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/src/components/chip-group';

interface ScopeChoiceProps {
  value: AssetScope;
  onChange: (scope: AssetScope) => void;
  hasComponents: boolean;
  hasParent: boolean;
  showLabel?: boolean;
}

export function ScopeChoice({ hasComponents, hasParent, ...choice }: ScopeChoiceProps): ReactElement | null {
  const { t } = useTranslation('assets');
  const offered = { asset: true, components: hasComponents, parent: hasParent };
  const options = (['asset', 'components', 'parent'] as const)
    .filter((scope) => offered[scope])
    .map((value) => ({ value, label: t(`scope.${value}`) }));
  return options.length > 1 ? <ChipGroup label={t('scope.label')} options={options} {...choice} /> : null;
}
