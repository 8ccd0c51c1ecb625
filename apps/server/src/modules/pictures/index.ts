import { fillPath, routes, startOfDay } from '@group-savings/core';
import type { Picture } from '@group-savings/core';
import { and, eq, gte, inArray, isNull, or } from 'drizzle-orm';

import { found, onlyRow, Refusal } from '../../platform';
import type { Queries, Tx } from '../../platform';
import { lockCaller } from '../accounts';
import type { ServerModule } from '../module';

import { encodeUpload } from './encode';
import type { EncodedPicture } from './encode';
import { pictures } from './tables';

export { encodePicture } from './encode';

const UPLOADS_PER_DAY = 100;

const sizeColumns = { id: pictures.id, width: pictures.width, height: pictures.height };

function withPath(row: Omit<Picture, 'path'>): Picture {
  return { ...row, path: fillPath(routes.getPicture, row) };
}

export async function storePicture(
  queries: Queries,
  picture: EncodedPicture,
  createdAt: Date,
  ownerId?: string
): Promise<Picture> {
  const row = { ...picture, ownerId, createdAt };
  return withPath(onlyRow(await queries.insert(pictures).values(row).returning(sizeColumns)));
}

/** Those of these pictures that are the owner's or the service's, held against deletion. */
export async function usablePictures(
  tx: Tx,
  ids: string[],
  ownerId: string | null
): Promise<Picture[]> {
  if (ids.length === 0) return [];
  const usable = or(isNull(pictures.ownerId), ownerId ? eq(pictures.ownerId, ownerId) : undefined);
  const rows = await tx
    .select(sizeColumns)
    .from(pictures)
    .where(and(inArray(pictures.id, ids), usable))
    .for('key share');
  return rows.map(withPath);
}

export const picturesModule: ServerModule = {
  register(api, { db, clock }) {
    async function holdToQuota(queries: Queries, ownerId: string): Promise<void> {
      const today = gte(pictures.createdAt, startOfDay(clock.today()));
      const count = await queries.$count(pictures, and(eq(pictures.ownerId, ownerId), today));
      if (count >= UPLOADS_PER_DAY) throw new Refusal('picture_quota', { limit: UPLOADS_PER_DAY });
    }

    api.handle('uploadPicture', async ({ caller, body, commit }) => {
      // Once to spare the encoding, and again under the lock, where it is exact.
      await holdToQuota(db, caller.id);
      const picture = await encodeUpload(body.base64);
      return commit(async (tx) => {
        await lockCaller(tx, caller.id);
        await holdToQuota(tx, caller.id);
        return storePicture(tx, picture, clock.now(), caller.id);
      });
    });

    api.handle('uploadOperatorPicture', async ({ body, commit }) => {
      const picture = await encodeUpload(body.base64);
      return commit((tx) => storePicture(tx, picture, clock.now()));
    });

    api.handle('getPicture', async ({ params, reply }) => {
      const { bytes } = found(
        await db.select({ bytes: pictures.bytes }).from(pictures).where(eq(pictures.id, params.id))
      );
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return Buffer.from(bytes);
    });
  },

  async eraseAccount(tx, userId) {
    await tx.delete(pictures).where(eq(pictures.ownerId, userId));
  },
};
