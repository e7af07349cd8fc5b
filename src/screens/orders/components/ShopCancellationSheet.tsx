import { ReasonSheet } from '@/components/ReasonSheet';
import { t } from '@/i18n';

const COMMON_REASONS = ['outOfStock', 'closed', 'damaged'] as const;

interface ShopCancellationSheetProps {
  verb: 'decline' | 'cancel';
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks the shop why it declines or cancels an order. */
export function ShopCancellationSheet({ verb, ...sheetProps }: ShopCancellationSheetProps) {
  return (
    <ReasonSheet
      title={t(`orders.${verb}Title`)}
      message={t('orders.shopCancelMessage')}
      label={t('orders.reason')}
      confirmLabel={t(`orders.${verb}Confirm`)}
      suggestions={COMMON_REASONS.map((name) => t(`orders.reasons.${name}`))}
      isDestructive
      {...sheetProps}
    />
  );
}
