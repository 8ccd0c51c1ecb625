import { and, eq, inArray, or } from 'drizzle-orm';

import { forgetAnswersAbout } from '../../platform';
import type { ServerModule } from '../module';

import { registerCollections, registerProducts } from './catalogue';
import { isOpenCharge, pursueOpenCharges } from './charges';
import { expireUnpaidOrders } from './closing';
import { registerBuying, registerFulfilment } from './orderRoutes';
import { cardCharges, orders } from './tables';

export { addProduct } from './catalogue';
export { finishPayment, placeOrder } from './checkout';
export { dealsSql } from './deals';
export { deliverOrder, shipOrder } from './shipping';

export const shopModule: ServerModule = {
  register(api, services) {
    registerProducts(api, services);
    registerCollections(api, services);
    registerBuying(api, services);
    registerFulfilment(api, services);
  },

  sweeps: { expireUnpaidOrders, pursueOpenCharges },

  async deletionObstacles(tx, userId) {
    const underWay = or(
      inArray(orders.status, ['pending_payment', 'paid', 'shipped']),
      isOpenCharge
    );
    const open = await tx
      .select({ id: orders.id })
      .from(orders)
      .leftJoin(cardCharges, eq(cardCharges.orderId, orders.id))
      .where(and(eq(orders.userId, userId), underWay))
      .limit(1);
    return open.length > 0 ? ['order_under_way'] : [];
  },

  async eraseAccount(tx, userId) {
    const own = eq(orders.userId, userId);
    await forgetAnswersAbout(tx, tx.select({ id: orders.id }).from(orders).where(own));
    await tx
      .update(orders)
      .set({ recipient: null, phone: null, postalCode: null, address: '', trackingNumber: null })
      .where(own);
  },
};
