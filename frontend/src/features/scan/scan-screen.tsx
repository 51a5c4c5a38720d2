import { assetLabel, can, type Role } from '@millwright/domain';
import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { useMe } from '@/src/data/use-me';
import { useReady } from '@/src/data/use-records';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { taggedEntities } from '@/src/data/use-tag-lookup';
import type { Scan, Verdict } from '@/src/features/scanner/scan';
import { Scanner, type ScannerHandle } from '@/src/features/scanner/scanner';
import { useScanLookup, type Scanned } from './use-scan-lookup';

const abilities = { asset: 'viewAssets', part: 'moveStock', meter: 'maintain' } as const;

const screenOf = ({ entity, record }: Scanned, role: Role): Href | undefined =>
  can(role, abilities[entity]) ? `/${entity}/${record.id}` : undefined;

const longestQuoted = 60;

/** A scan that opened nothing, and what it named if this role has no screen for that. */
interface Miss {
  scan: Scan;
  found?: Scanned;
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { user, site } = useMe();
  const { online } = useSyncStatus();
  const ready = useReady(...taggedEntities);
  const lookUp = useScanLookup();
  const scanner = useRef<ScannerHandle>(null);
  const [miss, setMiss] = useState<Miss>();
  useFocusEffect(useCallback(() => () => setMiss(undefined), []));

  function open(scan: Scan): boolean {
    const found = lookUp(scan);
    const screen = found && screenOf(found, user.role);
    if (screen) router.push(screen);
    return Boolean(screen);
  }

  function judge(scan: Scan): Verdict {
    if (open(scan)) return 'right';
    setMiss({ scan, found: lookUp(scan) });
    return 'wrong';
  }

  const openLate = useEffectEvent(() => miss && open(miss.scan));
  useEffect(() => {
    if (ready) openLate();
  }, [ready]);

  function explain({ scan, found }: Miss): ReactElement {
    if (found) {
      const message = t('scan.notAPartHint', { asset: assetLabel(found.record) });
      return <Notice tone="warning" title={t('scan.notAPart')} message={message} />;
    }
    if (!ready) return <Notice tone="info" title={t('scan.loading')} message={t('scan.loadingHint')} />;
    const value = (scan.values[0] ?? '').slice(0, longestQuoted);
    const retry = (): void => {
      setMiss(undefined);
      scanner.current?.retry();
    };
    return (
      <Notice
        tone="error"
        title={t('scan.unknown')}
        message={t(online ? 'scan.unknownHint' : 'scan.unknownOffline', { site: site.name, value })}
        actions={[{ label: t('common:retry'), onPress: retry }]}
      />
    );
  }

  return (
    <Screen back={false} title={t('scan.title')} subtitle={t(`scan.subtitle.${user.role}`)}>
      <Scanner
        ref={scanner}
        onScan={judge}
        message={miss && explain(miss)}
        footer={
          can(user.role, 'viewAssets') && (
            <Button
              variant="text"
              icon="search"
              label={t('findAsset')}
              onPress={() => router.push('/equipment')}
            />
          )
        }
      />
    </Screen>
  );
}
