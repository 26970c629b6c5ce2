import { MAX_GALLERY_ITEM_COUNT, MAX_IMAGE_MEGABYTES } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { FileDropArea } from '../../../components/forms/FileDropArea';
import { Screen } from '../../../components/layout/Screen';
import { QueryView } from '../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useAppServices } from '../../../platform/appServices';
import { useGetOrganizationQuery } from '../../../services/organizationsApi';
import { TileGridPlaceholder } from '../TileGridPlaceholder';
import { GalleryPhotoGrid } from './GalleryPhotoGrid';
import { GalleryUploadRow } from './GalleryUploadRow';
import { useGalleryUploads } from './useGalleryUploads';

export function GalleryEditorScreen({ route }: RouteScreenProps<'EditGallery'>): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useAppServices();
  const { organizationId } = route.params;
  const query = useGetOrganizationQuery(organizationId);
  const { uploads, addFiles, startUpload, removeUpload } = useGalleryUploads(organizationId);
  const photoCount = query.currentData?.gallery.length ?? 0;
  const limit = MAX_GALLERY_ITEM_COUNT;

  return (
    <Screen
      title={t('profile.gallery.title')}
      subtitle={query.currentData && t('profile.gallery.subtitle', { number: photoCount, limit })}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<TileGridPlaceholder tileCount={8} tileHeight={200} />}>
        {organization => (
          <>
            {photoCount < limit ? (
              <FileDropArea
                icon="image-plus-outline"
                buttonLabel={t('profile.gallery.choose')}
                hint={t('profile.gallery.hint', { limit: MAX_IMAGE_MEGABYTES })}
                pickFiles={() => filePicker.pickImages(limit - photoCount)}
                onFiles={addFiles}
              />
            ) : (
              <Notice message={t('profile.errors.GALLERY_FULL', { limit })} />
            )}
            {uploads.length > 0 && (
              <RowGroup>
                {uploads.map(upload => (
                  <GalleryUploadRow
                    key={upload.id}
                    upload={upload}
                    onRetry={() => startUpload(upload)}
                    onDismiss={() => removeUpload(upload.id)}
                  />
                ))}
              </RowGroup>
            )}
            <GalleryPhotoGrid organization={organization} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
