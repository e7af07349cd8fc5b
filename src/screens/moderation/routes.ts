import { AccountScreen } from './AccountScreen';
import { AssignTripScreen } from './AssignTripScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { CouriersScreen } from './CouriersScreen';
import { OperationsScreen } from './OperationsScreen';
import { PaymentsScreen } from './PaymentsScreen';
import { PurchaseScreen } from './PurchaseScreen';

export type Params = {
  AuditLog: { userId?: string } | undefined;
  ModerationAccount: { id: string };
  /** `id` is the payment's. */
  ModerationPurchase: { id: string };
  Couriers: undefined;
  AssignTrip: { id: string };
};

export const stackScreens = {
  AuditLog: AuditLogScreen,
  ModerationAccount: AccountScreen,
  ModerationPurchase: PurchaseScreen,
  Couriers: CouriersScreen,
  AssignTrip: AssignTripScreen,
};
export const tabScreens = { Payments: PaymentsScreen, Operations: OperationsScreen };
