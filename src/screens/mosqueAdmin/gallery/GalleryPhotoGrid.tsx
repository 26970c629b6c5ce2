import type { GalleryItem } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { StoredImage } from '../../../components/common/StoredImage';
import { Row } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { EmptyState } from '../../../components/states/EmptyState';
import { useWrite } from '../../../hooks/useWrite';
import { saveGalleryOrder } from '../../../services/profileApi';
import type { OrganizationEditorProps } from '../OrganizationLoader';
import { ReorderButtons } from '../ReorderButtons';
import { GalleryPhotoSheet } from './GalleryPhotoSheet';

export function GalleryPhotoGrid({ organization }: OrganizationEditorProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const [editedId, setEditedId] = useState<string | null>(null);
  const { id: organizationId, gallery } = organization;
  const editedItem = gallery.find(({ id }) => id === editedId);

  function renderPhoto({ id, imageId, caption }: GalleryItem, index: number): ReactNode {
    const name = caption || t('profile.gallery.photoNumber', { number: index + 1 });
    return (
      <Card key={id} padding={0} gap={0}>
        <AnimatedPressable
          aria-label={t('profile.gallery.edit', { name })}
          pressedScale={0.98}
          onPress={() => setEditedId(id)}
        >
          <StoredImage imageId={imageId} style={styles.photo} />
          <AppText
            variant="caption"
            weight="bold"
            color={caption ? 'text' : 'primary'}
            numberOfLines={1}
            style={styles.caption}
          >
            {caption || t('profile.gallery.addCaption')}
          </AppText>
        </AnimatedPressable>
        <Row justify="space-between" gap={0} style={styles.controls}>
          <StatusLabel label={String(index + 1)} />
          <ReorderButtons
            items={gallery}
            index={index}
            name={name}
            direction="horizontal"
            onReorder={items => sendWrite(saveGalleryOrder(organizationId, items))}
          />
        </Row>
      </Card>
    );
  }

  if (gallery.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="image-multiple-outline"
        title={t('profile.gallery.empty.title')}
        message={t('profile.gallery.empty.message')}
      />
    );
  }
  return (
    <>
      <Grid columnCount={2} wideColumnCount={4}>
        {gallery.map(renderPhoto)}
      </Grid>
      {editedItem && (
        <GalleryPhotoSheet
          organization={organization}
          item={editedItem}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3 },
  caption: { paddingHorizontal: 12, paddingTop: 12 },
  controls: { paddingStart: 12 },
});
