import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { describeError } from '../../../i18n/describeError';
import { isTransientError } from '../../../services/apiError';
import type { GalleryUpload } from './useGalleryUploads';

interface GalleryUploadRowProps {
  upload: GalleryUpload;
  onRetry: () => unknown;
  onDismiss: () => void;
}

export function GalleryUploadRow({ upload, onRetry, onDismiss }: GalleryUploadRowProps): ReactNode {
  const { t } = useTranslation();
  const { fraction, error } = upload;
  const { name } = upload.file;

  if (!error) {
    return (
      <ListRow
        icon="cloud-upload-outline"
        title={name}
        subtitle={
          fraction > 0
            ? t('profile.gallery.progress', { percent: Math.round(fraction * 100) })
            : t('profile.gallery.waiting')
        }
      >
        <ProgressBar
          fraction={fraction}
          accessibilityLabel={t('profile.gallery.uploading', { name })}
        />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon="image-off-outline"
      tone="danger"
      title={name}
      actions={
        <>
          {isTransientError(error) && (
            <IconButton
              variant="tinted"
              icon="refresh"
              label={t('profile.gallery.retry', { name })}
              onPress={onRetry}
            />
          )}
          <IconButton
            variant="plain"
            icon="close"
            label={t('profile.gallery.dismiss', { name })}
            onPress={onDismiss}
          />
        </>
      }
    >
      <AppText role="alert" variant="caption" color="danger">
        {describeError(error)}
      </AppText>
    </ListRow>
  );
}
