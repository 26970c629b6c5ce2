import type { ServerFeature } from '../serverFeature';
import { registerGalleryRoutes } from './galleryRoutes';
import { registerProfileRoutes } from './profileRoutes';
import { registerStaffRoutes } from './staffRoutes';

export const profileFeature: ServerFeature = {
  apiRoutes: [registerProfileRoutes, registerStaffRoutes, registerGalleryRoutes],
};
