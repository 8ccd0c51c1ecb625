import { createSocket } from '@group-savings/core/client';

import { currentTokens } from '@/stores/session';

import { serverAddress } from './address';
import { renewTokens } from './api';
import { probeServer } from './connection';

export const { useSocket, useSocketEvent, onSocketEvent, sendFrame, keepSocketOpen } = createSocket(
  {
    baseURL: serverAddress(''),
    currentTokens,
    renewTokens,
    onDrop: probeServer,
  }
);
