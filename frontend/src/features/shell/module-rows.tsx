import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/src/components/columns';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import type { Module } from './modules';

/** One column on a phone, two where there is room. */
export function ModuleRows({ modules }: { modules: readonly Module[] }): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Section title={t('modulesTitle')}>
      <Columns minWidth={280}>
        {modules.map(({ key, icon, href }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`modules.${key}.title`)}
            subtitle={t(`modules.${key}.about`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Columns>
    </Section>
  );
}
