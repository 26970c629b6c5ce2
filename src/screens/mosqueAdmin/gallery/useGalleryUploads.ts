import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../hooks/useOverlays';
import { useUnloadGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { PickedFile } from '../../../platform/filePicker';
import { toApiError, type ApiError } from '../../../services/apiError';
import { useUploadGalleryPhotoMutation } from '../../../services/profileApi';
import { generateId } from '../../../utils/generateId';
import { assertImageSize } from '../assertImageSize';

export interface GalleryUpload {
  /** Becomes the gallery item's id, so a retry cannot add the photo twice. */
  id: string;
  file: PickedFile;
  fraction: number;
  error: ApiError | null;
}

interface GalleryUploads {
  /** Waiting, running and failed uploads. */
  uploads: GalleryUpload[];
  addFiles(files: PickedFile[]): void;
  startUpload(upload: GalleryUpload): Promise<void>;
  removeUpload(uploadId: string): void;
}

export function useGalleryUploads(organizationId: string): GalleryUploads {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [uploadPhoto] = useUploadGalleryPhotoMutation();
  const [uploads, setUploads] = useState<GalleryUpload[]>([]);
  // One upload at a time keeps the photos in the order in which they were chosen.
  const [mutex] = useState(() => new Mutex());
  useUnloadGuard(uploads.some(upload => !upload.error));

  function updateUpload(uploadId: string, changes: Partial<GalleryUpload>): void {
    setUploads(current =>
      current.map(upload => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(uploadId: string): void {
    setUploads(current => current.filter(upload => upload.id !== uploadId));
  }

  async function startUpload({ id, file }: GalleryUpload): Promise<void> {
    const onProgress = (fraction: number): void => updateUpload(id, { fraction });
    updateUpload(id, { fraction: 0, error: null });
    try {
      assertImageSize(file);
      await mutex.runExclusive(() =>
        uploadPhoto({ organizationId, itemId: id, file, onProgress }).unwrap(),
      );
      removeUpload(id);
      showSnackbar({ message: t('profile.gallery.added', { name: file.name }) });
    } catch (error) {
      updateUpload(id, { error: toApiError(error) });
      // An upload continues after its screen has closed, when its row can no longer show the error.
      showSnackbar({ message: t('profile.gallery.failed', { name: file.name }), isError: true });
    }
  }

  function addFiles(files: PickedFile[]): void {
    const newUploads = files.map(file => ({ id: generateId(), file, fraction: 0, error: null }));
    setUploads(current => [...current, ...newUploads]);
    newUploads.forEach(startUpload);
  }

  return { uploads, addFiles, startUpload, removeUpload };
}
