import type { RouteInput, RouteName, RouteOutput, Routes } from '@group-savings/core';
import { routes } from '@group-savings/core';
import { createCalls } from '@group-savings/core/client';
import { onlineManager } from '@tanstack/react-query';

import { i18n } from '@/locales';
import { currentTokens, endSession, keepTokens, storedTokens } from '@/stores/session';

import { serverAddress } from './address';
import { toast } from './toast';

export type Input<Name extends RouteName> = RouteInput<Routes[Name]>;
export type Output<Name extends RouteName> = RouteOutput<Routes[Name]>;

export const { http, call, callRoute, renewTokens } = createCalls<Routes>({
  routes,
  baseURL: serverAddress(''),
  tokens: {
    current: currentTokens,
    stored: storedTokens,
    keep: keepTokens,
    async expire() {
      await endSession();
      toast.error(i18n.t('common.signedOut'));
    },
  },
  onContact: (answered) => onlineManager.setOnline(answered),
});
