import type { Day, Deal } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

const PRODUCTS_SHOWN = sql.raw('6');

/** A day's collections that have something on sale, as one JSON value inside a larger query. */
export function dealsSql(day: SQLWrapper | Day): SQL<Deal[]> {
  return sql`(
    select coalesce(json_agg(deal order by deal.serial), '[]') from (
      select collection.*, shown.products from collections collection, lateral (
        select json_agg(product) as products from (
          select id, name, price, list_price as "listPrice", stock, images,
            member_only as "memberOnly"
          from products where collection_id = collection.id and on_sale
          order by serial desc limit ${PRODUCTS_SHOWN}
        ) product
      ) shown
      where collection.date = ${day}::date and shown.products is not null
    ) deal)`;
}
