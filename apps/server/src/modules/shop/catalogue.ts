import type { Deal, Page, Product, ProductQuery } from '@group-savings/core';
import { day } from '@group-savings/core';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import * as z from 'zod';

import {
  BadInput,
  found,
  nameEndings,
  nameQuery,
  newestFirst,
  onlyRow,
  readCursor,
  statement,
  toPage,
} from '../../platform';
import type { Api, Queries, Tx } from '../../platform';
import type { Services } from '../module';

import { dealsSql } from './deals';
import { collections, products } from './tables';

const { nameEndings: searchedName, ...productColumns } = getTableColumns(products);
export { productColumns };

const isOnSale = eq(products.onSale, true);

const readDeals = statement<{ items: Deal[] }>(
  sql`select ${dealsSql(sql.placeholder('today'))} as items`
);

function pageOfProducts(db: Queries, query: ProductQuery, visible?: SQL): Promise<Page<Product>> {
  const { search = '', memberOnly, collectionId, ids } = query;
  const words = search.match(/\S+/g)?.map(nameQuery).join(' & ');
  const wanted = and(
    visible,
    memberOnly === undefined ? undefined : eq(products.memberOnly, memberOnly),
    collectionId ? eq(products.collectionId, collectionId) : undefined,
    ids && inArray(products.id, ids),
    words ? sql`${searchedName} @@ ${words}::tsquery` : undefined
  );
  return newestFirst(db.select(productColumns).from(products), products.serial, query, wanted);
}

async function requireCollection(tx: Tx, id: string | null | undefined): Promise<void> {
  if (!id) return;
  const held = await tx.select().from(collections).where(eq(collections.id, id)).for('key share');
  if (held.length === 0) throw new BadInput({ collectionId: 'invalid' });
}

export async function addProduct(
  tx: Tx,
  product: Omit<typeof products.$inferInsert, 'nameEndings'>
): Promise<Product> {
  await requireCollection(tx, product.collectionId);
  const row = { ...product, nameEndings: nameEndings(product.name) };
  return onlyRow(await tx.insert(products).values(row).returning(productColumns));
}

export function registerProducts(api: Api, { db }: Services): void {
  const productOnSale = db
    .select(productColumns)
    .from(products)
    .where(and(eq(products.id, sql.placeholder('id')), isOnSale))
    .prepare('product_on_sale');

  api.handle('listProducts', ({ query }) => pageOfProducts(db, query, isOnSale));
  api.handle('listAllProducts', ({ query }) => pageOfProducts(db, query));
  api.handle('getProduct', async ({ params }) => found(await productOnSale.execute(params)));

  api.handle('createProduct', ({ body, commit }) => commit((tx) => addProduct(tx, body)));

  api.handle('updateProduct', ({ params, body: { stockChange, ...changes }, commit }) =>
    commit(async (tx) => {
      await requireCollection(tx, changes.collectionId);
      const stock = sql`greatest(0, stock + ${stockChange})`;
      const endings = changes.name && nameEndings(changes.name);
      const changed = tx.update(products).set({ ...changes, stock, nameEndings: endings });
      return found(await changed.where(eq(products.id, params.id)).returning(productColumns));
    })
  );
}

export function registerCollections(api: Api, { db, clock }: Services): void {
  const withId = ({ id }: { id: string }): SQL => eq(collections.id, id);

  api.handle('listDeals', async () => ({
    ...onlyRow(await readDeals(db, { today: clock.today() })),
    nextCursor: null,
  }));

  api.handle('listCollections', async ({ query }) => {
    const last = readCursor(query, z.tuple([day, z.int()]));
    const productCount = sql<number>`(
      select count(*) from products where collection_id = collections.id)`;
    const rows = await db
      .select({ ...getTableColumns(collections), productCount })
      .from(collections)
      .where(last && sql`(date, serial) < ${last}`)
      .orderBy(desc(collections.date), desc(collections.serial))
      .limit(query.limit + 1);
    return toPage(rows, query, ({ date, serial }) => [date, serial]);
  });

  api.handle('createCollection', ({ body, commit }) =>
    commit(async (tx) => onlyRow(await tx.insert(collections).values(body).returning()))
  );

  api.handle('updateCollection', ({ params, body, commit }) =>
    commit(async (tx) =>
      found(await tx.update(collections).set(body).where(withId(params)).returning())
    )
  );

  api.handle('deleteCollection', ({ params, commit }) =>
    commit(async (tx) => {
      found(await tx.delete(collections).where(withId(params)).returning());
    })
  );
}
