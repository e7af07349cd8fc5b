import { ReasonSheet } from '@/components/ReasonSheet';
import { t } from '@/i18n';

const COMMON_REASONS = ['outOfStock', 'closed', 'damaged'] as const;

interface ShopCancellationSheetProps {
  action: 'decline' | 'cancel';
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks the shop why it declines or cancels an order. */
export function ShopCancellationSheet({ action, ...sheetProps }: ShopCancellationSheetProps) {
  return (
    <ReasonSheet
      title={t(`orders.${action}Title`)}
      message={t('orders.shopCancelMessage')}
      label={t('orders.reason')}
      confirmLabel={t(`orders.${action}Confirm`)}
      suggestions={COMMON_REASONS.map((name) => t(`orders.reasons.${name}`))}
      isDestructive
      {...sheetProps}
    />
  );
}
