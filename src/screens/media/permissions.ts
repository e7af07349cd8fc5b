import type { CaptureDevice } from '@/adapters/capturePermissions';
import { getAdapters } from '@/adapters/registry';
import { explainRefusedPermission } from '@/components/Dialog';
import { t } from '@/i18n';

/** Resolves to true when `device` may be used. A refusal shows why it is needed. */
export async function ensurePermission(device: CaptureDevice): Promise<boolean> {
  if (await getAdapters().capturePermissions.request(device)) return true;
  void explainRefusedPermission(
    t(`media.refused.${device}.title`),
    t(`media.refused.${device}.message`),
  );
  return false;
}
