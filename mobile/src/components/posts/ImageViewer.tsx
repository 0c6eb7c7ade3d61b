import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { resolveApiUrl } from '../../services/api/client';
import type { ImageResponse } from '../../services/api/generated';
import { darkPalette } from '../../styles/palette';
import { spacing } from '../../styles/tokens';
import { IconButton, Overlay, Row, Tag } from '../ui';

const MAX_ZOOM_SCALE = 6;

interface ImageViewerProps {
  images: ImageResponse[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen. Pinch or double-tap zooms, a sideways swipe pages, and a swipe down closes. */
export function ImageViewer({ images, initialIndex, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);

  const renderImage = (image: ImageResponse, index: number): ReactElement => (
    <Image
      accessibilityLabel={t('posts.images.name', { number: index + 1, total: images.length })}
      source={resolveApiUrl(image.url)}
      placeholder={{ uri: resolveApiUrl(image.thumbnailUrl) }}
      placeholderContentFit="contain"
      // Keeps the full resolution for zooming.
      allowDownscaling={false}
      style={fitContainer(image.width / image.height, windowSize)}
    />
  );

  return (
    <Overlay label={t('posts.images.viewer')} style={styles.viewer} onDismiss={onClose}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={images}
        initialIndex={initialIndex}
        windowSize={3}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        keyExtractor={(image) => image.id}
        renderItem={renderImage}
        onIndexChange={setActiveIndex}
        onSwipe={(direction) => direction === 'down' && onClose()}
      />
      <View style={[styles.close, { top: insets.top + spacing.md }]}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common.actions.close')}
          onPress={onClose}
        />
      </View>
      {images.length > 1 && (
        <Row gap="md" style={[styles.pager, { bottom: insets.bottom + spacing.xl }]}>
          <IconButton
            variant="overlay"
            icon="chevron-back"
            label={t('posts.images.previous')}
            disabled={activeIndex === 0}
            onPress={() => galleryRef.current?.setIndex(activeIndex - 1)}
          />
          <Tag
            tone="overlay"
            label={`${activeIndex + 1} / ${images.length}`}
            style={styles.position}
          />
          <IconButton
            variant="overlay"
            icon="chevron-forward"
            label={t('posts.images.next')}
            disabled={activeIndex === images.length - 1}
            onPress={() => galleryRef.current?.setIndex(activeIndex + 1)}
          />
        </Row>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden', backgroundColor: darkPalette.background },
  close: { position: 'absolute', right: spacing.screen },
  pager: { position: 'absolute', alignSelf: 'center' },
  position: { alignSelf: 'center' },
});
