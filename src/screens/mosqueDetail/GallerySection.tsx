import type { GalleryItem } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { StoredImage } from '../../components/common/StoredImage';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { RADII } from '../../constants/theme';
import { GalleryViewer } from './GalleryViewer';

const PREVIEW_COUNT = 6;

export function GallerySection({ gallery }: { gallery: GalleryItem[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const total = gallery.length;

  if (total === 0) {
    return null;
  }
  const visibleItems = isExpanded ? gallery : gallery.slice(0, PREVIEW_COUNT);
  const expandAction = {
    label: t('finder.gallery.seeAll', { total }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title={t('finder.gallery.title')}
      action={visibleItems.length < total ? expandAction : undefined}
    >
      <Grid columnCount={3} gap={8}>
        {visibleItems.map(({ id, imageId, caption }, index) => (
          <AnimatedPressable
            key={id}
            aria-label={caption || t('finder.gallery.position', { number: index + 1, total })}
            onPress={() => setViewedIndex(index)}
          >
            <StoredImage imageId={imageId} style={styles.thumbnail} />
          </AnimatedPressable>
        ))}
      </Grid>
      {viewedIndex !== null && (
        <GalleryViewer
          gallery={gallery}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: 1.15, borderRadius: RADII.control },
});
