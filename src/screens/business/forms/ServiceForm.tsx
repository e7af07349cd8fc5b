import { useStore } from '@tanstack/react-form';

import type { OwnService, ServiceRequest } from '@/api/generated';
import { BilingualField, convertToBilingualText } from '@/components/BilingualField';
import { RowCard } from '@/components/Card';
import { ChipField } from '@/components/ChipField';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { formatAmountInput, getCurrencyLabel, parseAmount } from '@/format/money';
import { parseNumber } from '@/format/numbers';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import type { Category, Species } from '@/theme/illustrations';

import { includeStoredValue } from '../format';
import { EarningSummary } from './EarningSummary';
import { type EditorFrame, EditorScreen } from './EditorScreen';
import { SpeciesField } from './SpeciesField';

type ServiceKind = OwnService['kind'];

const KINDS: ServiceKind[] = ['visit', 'stay', 'transport'];
const DEFAULT_KINDS: Partial<Record<Category, ServiceKind>> = {
  boarding: 'stay',
  transport: 'transport',
};
const DEFAULT_SPECIES: Species[] = ['cat', 'dog'];
const CANCEL_WINDOW_HOURS = [0, 2, 6, 12, 24, 48, 72, 168];

interface ServiceFormProps {
  defaultKind?: ServiceKind;
  service?: OwnService;
  frame: EditorFrame;
  onSave: (request: ServiceRequest) => Promise<unknown>;
}

export function getDefaultServiceKind(category: Category): ServiceKind {
  return DEFAULT_KINDS[category] ?? 'visit';
}

function formatCancelWindow(hours: number): string {
  if (hours === 0) return t('services.untilStart');
  const isWholeDays = hours > 24 && hours % 24 === 0;
  return isWholeDays
    ? t('common.days', { count: hours / 24 })
    : t('common.hours', { count: hours });
}

export function ServiceForm({ defaultKind = 'visit', service, frame, onSave }: ServiceFormProps) {
  const storedWindowHours = service?.cancelWindowHours ?? 24;
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      kind: service?.kind ?? defaultKind,
      title: convertToBilingualText(service?.title),
      priceMinor: service ? formatAmountInput(service.priceMinor) : '',
      durationMinutes: String(service?.durationMinutes ?? 30),
      species: service?.species ?? DEFAULT_SPECIES,
      cancelWindowHours: storedWindowHours,
      isPremiumEligible: service?.isPremiumEligible ?? false,
      isActive: service?.isActive ?? true,
    },
    onSubmit: (values) =>
      onSave({
        ...values,
        priceMinor: parseAmount(values.priceMinor, 'priceMinor'),
        durationMinutes:
          values.kind === 'stay' ? null : parseNumber(values.durationMinutes, 'durationMinutes'),
      }),
  });
  const { kind, priceMinor, isPremiumEligible } = useStore(form.store, (state) => state.values);

  return (
    <EditorScreen frame={frame} formState={formState}>
      {!service && (
        <form.Field name="kind">
          {(field) => (
            <ChipField
              label={t('services.kind')}
              hint={t(`services.kindHints.${kind}`)}
              options={KINDS.map((value) => ({
                value,
                label: t(`services.kinds.${value}`),
              }))}
              {...bindField(field)}
            />
          )}
        </form.Field>
      )}
      <form.Field name="title">
        {(field) => (
          <BilingualField label={t('services.name')} maxLength={60} {...bindField(field)} />
        )}
      </form.Field>
      <form.Field name="priceMinor">
        {(field) => (
          <TextField
            label={t(kind === 'stay' ? 'services.nightlyPrice' : 'services.price')}
            hint={t('services.priceHint')}
            unit={getCurrencyLabel()}
            keyboardType="decimal-pad"
            {...bindField(field)}
          />
        )}
      </form.Field>
      <EarningSummary kind={kind} priceText={priceMinor} isPremiumEligible={isPremiumEligible} />
      {kind !== 'stay' && (
        <form.Field name="durationMinutes">
          {(field) => (
            <TextField
              label={t('services.duration')}
              unit={t('services.durationUnit')}
              keyboardType="number-pad"
              {...bindField(field)}
            />
          )}
        </form.Field>
      )}
      <form.Field name="species">{(field) => <SpeciesField {...bindField(field)} />}</form.Field>
      <form.Field name="cancelWindowHours">
        {(field) => (
          <ChipField
            label={t('services.cancelWindow')}
            hint={t('services.cancelWindowHint')}
            options={includeStoredValue(CANCEL_WINDOW_HOURS, storedWindowHours).map((value) => ({
              value,
              label: formatCancelWindow(value),
            }))}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <RowCard>
        <form.Field name="isPremiumEligible">
          {(field) => (
            <SwitchRow
              title={t('services.premium')}
              subtitle={t('services.premiumHint')}
              {...bindField(field)}
            />
          )}
        </form.Field>
        {service && (
          <form.Field name="isActive">
            {(field) => (
              <SwitchRow
                title={t('services.active')}
                subtitle={t('services.activeHint')}
                {...bindField(field)}
              />
            )}
          </form.Field>
        )}
      </RowCard>
    </EditorScreen>
  );
}
