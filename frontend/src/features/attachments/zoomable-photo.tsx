import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { ErrorState } from '@/src/components/error-state';
import { Loading } from '@/src/components/loading';
import { usePhoto } from './use-photo';

interface ZoomablePhotoProps {
  storageKey: string;
  label: string;
  zoomed: boolean;
}

const ZOOM = 3;

/** Zoom is a button and panning is scrolling, because gloves cannot pinch. */
export function ZoomablePhoto({ storageKey, label, zoomed }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation('attachments');
  const { uri, failed, retry } = usePhoto(storageKey);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);

  if (failed) return <ErrorState message={t('downloadFailed')} onRetry={retry} />;
  if (!uri) return <Loading />;

  const scale = zoomed ? ZOOM : 1;
  function centre(): void {
    across.current?.scrollTo({ x: (frame.width * (scale - 1)) / 2, animated: false });
    down.current?.scrollTo({ y: (frame.height * (scale - 1)) / 2, animated: false });
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView ref={down} onContentSizeChange={centre}>
        <ScrollView ref={across} horizontal onContentSizeChange={centre}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width: frame.width * scale, height: frame.height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
