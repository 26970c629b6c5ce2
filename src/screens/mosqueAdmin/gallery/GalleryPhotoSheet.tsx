import { galleryCaptionSchema, type GalleryItem } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { StoredImage } from '../../../components/common/StoredImage';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { RADII } from '../../../constants/theme';
import { useAppForm } from '../../../hooks/useAppForm';
import { useConfirm } from '../../../hooks/useOverlays';
import { useWrite } from '../../../hooks/useWrite';
import {
  deleteGalleryItem,
  saveGalleryCaption,
  saveGalleryOrder,
} from '../../../services/profileApi';
import { moveItem } from '../../../utils/moveItem';
import type { OrganizationEditorProps } from '../OrganizationLoader';

interface GalleryPhotoSheetProps extends OrganizationEditorProps {
  item: GalleryItem;
  onClose: () => void;
}

export function GalleryPhotoSheet({
  organization,
  item,
  onClose,
}: GalleryPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const requestConfirmation = useConfirm();
  const { id: organizationId, gallery } = organization;
  const index = gallery.indexOf(item);
  const form = useAppForm({
    schema: galleryCaptionSchema,
    defaultValues: { caption: item.caption },
    async onSubmit({ caption }) {
      await sendWrite(saveGalleryCaption(organizationId, item.id, caption), t('common.saved'));
      onClose();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.gallery.deleteTitle'),
      message: t('profile.gallery.deleteMessage'),
      confirmLabel: t('profile.gallery.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      await sendWrite(deleteGalleryItem(organizationId, item.id), t('profile.gallery.deleted'));
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('profile.gallery.photoNumber', { number: index + 1 })}
      secondaryAction={{ variant: 'danger', label: t('common.delete'), onPress: confirmDeletion }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="caption"
        label={t('profile.gallery.caption')}
        hint={t('profile.gallery.captionHint')}
        enterKeyHint="go"
      />
      <StoredImage
        imageId={item.imageId}
        size="full"
        resizeMode="contain"
        style={{ height: 260, borderRadius: RADII.card }}
      />
      {index > 0 && (
        <Button
          variant="tinted"
          icon="star-outline"
          label={t('profile.gallery.showFirst')}
          onPress={() => sendWrite(saveGalleryOrder(organizationId, moveItem(gallery, index, 0)))}
        />
      )}
    </FormSheet>
  );
}
