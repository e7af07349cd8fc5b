import type { ProviderDetail, Resource, Service } from '@/api/generated';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { t } from '@/i18n';

interface StaffChooserProps {
  listing: ProviderDetail;
  kind: Service['kind'];
  /** Null stands for any staff member. */
  value: string | null;
  onChange: (resourceId: string | null) => void;
}

/** Returns the staff that an owner chooses from: none, unless a visit has several. */
export function listStaffChoices({ resources }: ProviderDetail, kind: Service['kind']): Resource[] {
  const staff = resources.filter((resource) => resource.kind === 'staff');
  return kind === 'visit' && staff.length > 1 ? staff : [];
}

export function getStaffLabel(listing: ProviderDetail, resourceId: string | null): string {
  const isClinic = listing.provider.category === 'clinic';
  const member = listing.resources.find(({ id }) => id === resourceId);
  return member?.name ?? t(isClinic ? 'bookings.form.anyVet' : 'bookings.form.anyStaff');
}

export function StaffChooser({ listing, kind, value, onChange }: StaffChooserProps) {
  const staffIds = listStaffChoices(listing, kind).map(({ id }) => id);
  if (staffIds.length === 0) return null;
  return (
    <Field label={t('bookings.form.staff')}>
      <ChipRow>
        {[null, ...staffIds].map((id) => (
          <Chip
            key={id ?? 'any'}
            label={getStaffLabel(listing, id)}
            icon={id ? 'person-outline' : 'people-outline'}
            isSelected={id === value}
            onPress={() => id !== value && onChange(id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
