import type { Role } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from './dead-end';
import { HomeButton } from './home-button';
import type { ModuleKey } from './modules';

export function ForbiddenScreen({ module, role }: { module: ModuleKey; role: Role }): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <DeadEnd
      icon="lock-closed"
      tone="amber"
      title={t('forbidden.title')}
      message={t('forbidden.message', {
        module: t(`modules.${module}.title`),
        role: t(`common:role.${role}`),
      })}
    >
      <HomeButton />
    </DeadEnd>
  );
}
