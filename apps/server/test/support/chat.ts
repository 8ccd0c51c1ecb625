import type { Client } from './client';
import { openSocket } from './socket';

export async function writeToSupport(account: Client, body: string) {
  const socket = await openSocket(account);
  socket.send('message:send', { body });
  await socket.next('message:new');
  socket.close();
}
