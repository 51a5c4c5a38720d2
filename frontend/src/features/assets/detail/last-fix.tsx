import type { Asset, AssetFigures } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { Divider } from '@/src/components/divider';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { useFormat } from '@/src/data/use-format';
import { FixButton } from '../fix-button';
import { dotted } from '@/src/components/dotted';
import { causeAndAction } from '../timeline/describe-entry';

interface LastFixProps {
  asset: Asset;
  fix: NonNullable<AssetFigures['lastFix']>;
}

export function LastFix({ asset, fix }: LastFixProps): ReactElement {
  const { t } = useTranslation('assets');
  const format = useFormat();
  return (
    <Section
      title={t('lastFix.title')}
      aside={dotted([format.day(fix.at), fix.by && format.personName(fix.by)])}
      testID="asset-last-fix"
    >
      <Card flush>
        <Row
          bare
          icon="build"
          tone="amber"
          title={fix.description}
          subtitle={causeAndAction(fix)}
          onPress={() => router.push(`/history/${fix.historyId}?assetId=${asset.id}`)}
        />
        {asset.status !== 'retired' && (
          <>
            <Divider />
            <FixButton assetId={asset.id} historyId={fix.historyId} />
          </>
        )}
      </Card>
    </Section>
  );
}
