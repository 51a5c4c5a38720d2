import { type Asset, assetLabel, can } from '@millwright/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import type { IconName } from '@/src/components/icon';
import { Inline } from '@/src/components/inline';
import { Section } from '@/src/components/section';
import { useMe } from '@/src/data/use-me';
import { useList, useRecord } from '@/src/data/use-records';

/** The ways up and down the hierarchy, and the actions that the footer has no room for. */
export function AssetLinks({ asset }: { asset: Asset }): ReactElement | null {
  const { t } = useTranslation('assets');
  const { role } = useMe().user;
  const parent = useRecord('asset', asset.parentId);
  const count = useList('asset', 'parent', asset.id).length;
  const hasMeters = useList('meter', 'parent', asset.id).length > 0;
  const inService = asset.status !== 'retired';

  const links: [IconName, string, Href][] = [];
  if (parent) links.push(['arrow-up', t('list.up', { place: assetLabel(parent) }), `/asset/${parent.id}`]);
  if (count > 0) links.push(['git-branch', t('components', { count }), `/equipment?parentId=${asset.id}`]);
  if (inService && asset.inspectionSopId && hasMeters)
    links.push(['clipboard', t('actions.inspect'), `/inspection/new?assetId=${asset.id}`]);
  if (inService && can(role, 'supervise'))
    links.push(['calendar', t('actions.planJob'), `/job/new?assetId=${asset.id}`]);
  if (links.length === 0) return null;

  return (
    <Section title={t('links')}>
      <Inline>
        {links.map(([icon, label, screen]) => (
          <Chip key={icon} icon={icon} label={label} onPress={() => router.push(screen)} />
        ))}
      </Inline>
    </Section>
  );
}
