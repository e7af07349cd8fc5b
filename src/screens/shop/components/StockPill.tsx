import { Pill } from '@/components/Pill';
import { t } from '@/i18n';

export const LOW_STOCK_THRESHOLD = 5;

export function StockPill({ stock }: { stock: number }) {
  if (stock === 0) return <Pill tone="danger" label={t('shop.soldOut')} />;
  if (stock <= LOW_STOCK_THRESHOLD)
    return <Pill tone="warning" label={t('shop.left', { count: stock })} />;
  return <Pill label={t('shop.inStock')} />;
}
