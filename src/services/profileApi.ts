import {
  buildPath,
  PROFILE_PATHS,
  type Facility,
  type GalleryItem,
  type MediaLinksInput,
  type OrganizationDetail,
  type OrganizationProfile,
  type PortalOverview,
  type StaffMember,
  type StaffMemberInput,
} from '@riwaq/core';
import { t } from 'i18next';
import type { PickedFile } from '../platform/filePicker';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import type { WriteRequest } from '../store/writeQueue/writeQueueSlice';
import { baseApi } from './baseApi';
import { createUploadRequest } from './createUploadRequest';
import { organizationsApi } from './organizationsApi';

interface ImageUpload {
  organizationId: string;
  itemId: string;
  file: PickedFile;
  onProgress?: (fraction: number) => void;
}

interface ProfileWrite extends Omit<WriteRequest, 'invalidatedTags'> {
  /** The fields to show at once, given the cached organization. */
  getChanges: (organization: OrganizationDetail) => Partial<OrganizationDetail>;
}

const profileApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Organization', 'Team'] })
  .injectEndpoints({
    endpoints: build => ({
      getPortalOverview: build.query<PortalOverview, string>({
        query: organizationId => buildPath(PROFILE_PATHS.overview, { organizationId }),
        providesTags: ['Organization', 'Team'],
      }),
      uploadGalleryPhoto: build.mutation<void, ImageUpload>({
        query: ({ file, onProgress, ...key }) =>
          createUploadRequest(buildPath(PROFILE_PATHS.galleryItem, key), file, onProgress),
        invalidatesTags: ['Organization'],
      }),
      uploadStaffPhoto: build.mutation<void, ImageUpload>({
        query: ({ file, onProgress, ...key }) =>
          createUploadRequest(buildPath(PROFILE_PATHS.staffPhoto, key), file, onProgress),
        invalidatesTags: ['Organization'],
      }),
    }),
  });

export const {
  useGetPortalOverviewQuery,
  useUploadGalleryPhotoMutation,
  useUploadStaffPhotoMutation,
} = profileApi;

function submitProfileWrite(
  organizationId: string,
  { getChanges, ...request }: ProfileWrite,
): WriteThunk {
  return submitWrite({
    ...request,
    // The user's memberships carry the organization's name and time zone.
    invalidatedTags: ['Organization', 'CurrentUser'],
    optimisticUpdates: [
      organizationsApi.util.updateQueryData('getOrganization', organizationId, organization => {
        Object.assign(organization, getChanges(organization));
      }),
    ],
  });
}

function updateItem<Item extends { id: string }>(
  items: Item[],
  itemId: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return items.map(item => (item.id === itemId ? { ...item, ...changes } : item));
}

export function saveOrganizationProfile(
  organizationId: string,
  profile: OrganizationProfile,
): WriteThunk {
  const { position, timeZone, ...texts } = profile;
  return submitProfileWrite(organizationId, {
    method: 'PUT',
    path: buildPath(PROFILE_PATHS.profile, { organizationId }),
    body: profile,
    label: t('profile.writes.profile', { name: profile.name }),
    getChanges: ({ timetable }) => ({
      ...texts,
      ...position,
      timetable: { ...timetable, ...position, timeZone },
    }),
  });
}

export function saveMediaLinks(organizationId: string, links: MediaLinksInput): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'PUT',
    path: buildPath(PROFILE_PATHS.mediaLinks, { organizationId }),
    body: links,
    label: t('profile.writes.mediaLinks'),
    getChanges: () => links,
  });
}

export function saveFacilities(organizationId: string, facilities: Facility[]): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'PUT',
    path: buildPath(PROFILE_PATHS.facilities, { organizationId }),
    body: { facilities },
    label: t('profile.writes.facilities'),
    getChanges: () => ({ facilities }),
  });
}

export function saveStaffMember(
  organizationId: string,
  itemId: string,
  input: StaffMemberInput,
): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'PUT',
    path: buildPath(PROFILE_PATHS.staffMember, { organizationId, itemId }),
    body: input,
    label: t('profile.writes.saveStaff', { name: input.name }),
    getChanges: ({ staff }) => ({
      staff: staff.some(({ id }) => id === itemId)
        ? updateItem(staff, itemId, input)
        : [...staff, { ...input, id: itemId, imageId: null }],
    }),
  });
}

export function deleteStaffMember(organizationId: string, { id, name }: StaffMember): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'DELETE',
    path: buildPath(PROFILE_PATHS.staffMember, { organizationId, itemId: id }),
    label: t('profile.writes.deleteStaff', { name }),
    getChanges: ({ staff }) => ({ staff: staff.filter(member => member.id !== id) }),
  });
}

export function deleteStaffPhoto(organizationId: string, { id, name }: StaffMember): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'DELETE',
    path: buildPath(PROFILE_PATHS.staffPhoto, { organizationId, itemId: id }),
    label: t('profile.writes.deleteStaffPhoto', { name }),
    getChanges: ({ staff }) => ({ staff: updateItem(staff, id, { imageId: null }) }),
  });
}

export function saveStaffOrder(organizationId: string, staff: StaffMember[]): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'PUT',
    path: buildPath(PROFILE_PATHS.staffOrder, { organizationId }),
    body: { itemIds: staff.map(({ id }) => id) },
    label: t('profile.writes.staffOrder'),
    getChanges: () => ({ staff }),
  });
}

export function saveGalleryCaption(
  organizationId: string,
  itemId: string,
  caption: string,
): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'PUT',
    path: buildPath(PROFILE_PATHS.galleryItem, { organizationId, itemId }),
    body: { caption },
    label: t('profile.writes.caption'),
    getChanges: ({ gallery }) => ({ gallery: updateItem(gallery, itemId, { caption }) }),
  });
}

export function deleteGalleryItem(organizationId: string, itemId: string): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'DELETE',
    path: buildPath(PROFILE_PATHS.galleryItem, { organizationId, itemId }),
    label: t('profile.writes.deletePhoto'),
    getChanges: ({ gallery }) => ({ gallery: gallery.filter(({ id }) => id !== itemId) }),
  });
}

export function saveGalleryOrder(organizationId: string, gallery: GalleryItem[]): WriteThunk {
  return submitProfileWrite(organizationId, {
    method: 'PUT',
    path: buildPath(PROFILE_PATHS.galleryOrder, { organizationId }),
    body: { itemIds: gallery.map(({ id }) => id) },
    label: t('profile.writes.galleryOrder'),
    getChanges: () => ({ gallery }),
  });
}
