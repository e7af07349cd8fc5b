// Links that leave the app.
import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/Toast';
import type { Point } from '@/format/geography';
import { t } from '@/i18n';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('common.cannotOpen'), 'error'));
}

export function callPhone(phone: string): void {
  openUrl(`tel:${phone}`);
}

export function composeEmail(address: string): void {
  openUrl(`mailto:${address}`);
}

export function openDirections({ latitude, longitude }: Point): void {
  const destination = `${latitude},${longitude}`;
  openUrl(Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`);
}
