import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export type Params = {
  /** `isNew` marks the arrival from checkout. */
  Order: { id: string; isNew?: boolean };
  Orders: undefined;
};

export const stackScreens = { Order: OrderScreen, Orders: OrdersScreen };
