import { FIXED_COLORS, type GalleryItem } from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { StoredImage } from '../../components/common/StoredImage';
import { Column, Row } from '../../components/layout/Flex';
import { GUTTER } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAppServices } from '../../platform/appServices';

const MIN_SWIPE_DISTANCE = 48;

interface GalleryViewerProps {
  gallery: GalleryItem[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function GalleryViewer({
  gallery,
  index,
  onIndexChange,
  onClose,
}: GalleryViewerProps): ReactNode {
  const { t } = useTranslation();
  const { ModalContainer } = useAppServices();
  const { isRightToLeft } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [translateX] = useState(() => new Animated.Value(0));
  const item = gallery[index];
  const nextIndex = (index + 1) % gallery.length;
  const previousIndex = (index + gallery.length - 1) % gallery.length;

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
        onPanResponderTerminate: () => translateX.setValue(0),
        onPanResponderRelease(_event, { dx }) {
          translateX.setValue(0);
          if (Math.abs(dx) > MIN_SWIPE_DISTANCE) {
            const isForward = isRightToLeft ? dx > 0 : dx < 0;
            onIndexChange(isForward ? nextIndex : previousIndex);
          }
        },
      }),
    [isRightToLeft, nextIndex, previousIndex, onIndexChange, translateX],
  );

  if (!item) {
    return null;
  }
  const position = t('finder.gallery.position', { number: index + 1, total: gallery.length });
  const hasOtherItems = gallery.length > 1;
  return (
    <ModalContainer
      placement="center"
      accessibilityLabel={t('finder.gallery.title')}
      onRequestClose={onClose}
    >
      <Column
        isExpanded
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.bar}>
          <AppText aria-live="polite" weight="bold" color="onSky">
            {position}
          </AppText>
          <IconButton variant="onSky" icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <Animated.View {...panHandlers} style={[styles.image, { transform: [{ translateX }] }]}>
          <StoredImage
            key={item.id}
            imageId={item.imageId}
            size="full"
            resizeMode="contain"
            accessibilityLabel={item.caption || position}
            style={styles.image}
          />
        </Animated.View>
        <Row gap={12} style={styles.bar}>
          {hasOtherItems && (
            <IconButton
              variant="onSky"
              icon="chevron-left"
              label={t('common.previous')}
              onPress={() => onIndexChange(previousIndex)}
            />
          )}
          <AppText color="onSky" align="center" style={styles.caption}>
            {item.caption}
          </AppText>
          {hasOtherItems && (
            <IconButton
              variant="onSky"
              icon="chevron-right"
              label={t('common.next')}
              onPress={() => onIndexChange(nextIndex)}
            />
          )}
        </Row>
      </Column>
    </ModalContainer>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden', backgroundColor: FIXED_COLORS.backdrop },
  bar: { padding: GUTTER },
  image: { flex: 1, backgroundColor: FIXED_COLORS.backdrop },
  caption: { flex: 1 },
});
