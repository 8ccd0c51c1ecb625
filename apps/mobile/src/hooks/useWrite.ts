import type { RouteName, Routes } from '@group-savings/core';
import type { Write as RouteWrite } from '@group-savings/core/client';
import { createUseWrite } from '@group-savings/core/client';

import { callRoute } from '@/services/api';
import { refreshReads } from '@/services/cache';
import { failureText } from '@/services/failure';
import { toast } from '@/services/toast';

export type Write<Name extends RouteName> = RouteWrite<Routes[Name]>;

export const useWrite = createUseWrite<Routes>({ callRoute, refreshReads, failureText, toast });
