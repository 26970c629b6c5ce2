import { ADMIN_ROLES } from '@riwaq/core';
import type { OrganizationParams, RouteTable } from '../routeTypes';

export type ProfileRouteParams = {
  EditOrganization: OrganizationParams;
  EditStaff: OrganizationParams;
  EditFacilities: OrganizationParams;
  EditGallery: OrganizationParams;
  EditMediaLinks: OrganizationParams;
};

const ADMIN_ROUTE = { access: ADMIN_ROLES, tab: 'Portal' } as const;

export const PROFILE_ROUTES: RouteTable<ProfileRouteParams> = {
  EditOrganization: {
    ...ADMIN_ROUTE,
    path: 'portal/:organizationId/profile',
    titleKey: 'profile.title',
    portalMenu: { icon: 'card-text-outline', tone: 'primary', group: 'publicPage', order: 900 },
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/profile/ProfileEditorScreen')).ProfileEditorScreen,
  },
  EditStaff: {
    ...ADMIN_ROUTE,
    path: 'portal/:organizationId/staff',
    titleKey: 'profile.staff.title',
    portalMenu: { icon: 'badge-account-outline', tone: 'info', group: 'publicPage', order: 910 },
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/staff/StaffEditorScreen')).StaffEditorScreen,
  },
  EditFacilities: {
    ...ADMIN_ROUTE,
    path: 'portal/:organizationId/facilities',
    titleKey: 'profile.facilities.title',
    portalMenu: {
      icon: 'wheelchair-accessibility',
      tone: 'success',
      group: 'publicPage',
      order: 920,
    },
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/facilities/FacilitiesEditorScreen'))
        .FacilitiesEditorScreen,
  },
  EditGallery: {
    ...ADMIN_ROUTE,
    path: 'portal/:organizationId/gallery',
    titleKey: 'profile.gallery.title',
    portalMenu: {
      icon: 'image-multiple-outline',
      tone: 'warning',
      group: 'publicPage',
      order: 930,
    },
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/gallery/GalleryEditorScreen')).GalleryEditorScreen,
  },
  EditMediaLinks: {
    ...ADMIN_ROUTE,
    path: 'portal/:organizationId/media-links',
    titleKey: 'profile.media.title',
    portalMenu: { icon: 'play-circle-outline', tone: 'danger', group: 'publicPage', order: 940 },
    loadScreen: async () =>
      (await import('../../screens/mosqueAdmin/mediaLinks/MediaLinksEditorScreen'))
        .MediaLinksEditorScreen,
  },
};
