import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { i18n } from '@/src/i18n';

export function usePageTitle(title: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (title === undefined) return;
      document.title = `${title} · ${i18n.t('appName')}`;
      return () => {
        document.title = i18n.t('appName');
      };
    }, [title]),
  );
}
