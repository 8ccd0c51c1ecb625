import type { RouteTable } from '../route';

import { pictureRoutes } from './pictures';

export const communityOperatorRoutes = {
  uploadOperatorPicture: {
    ...pictureRoutes.uploadPicture,
    path: '/admin/pictures',
    access: 'operator',
  },
} as const satisfies RouteTable;
