import { addMonths } from 'date-fns/addMonths';
import { View } from 'react-native';

import type { Vaccination, VaccinationRequest } from '@/api/generated';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { formatIsoDate, parseTime } from '@/format/dates';
import { FormScreen } from '@/forms/FormScreen';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import type { Species } from '@/theme/illustrations';

import { listCommonVaccines } from '../vaccinations';

const INTERVALS = [
  { monthCount: 1, labelKey: 'pets.vaccinations.dueInMonth' },
  { monthCount: 12, labelKey: 'pets.vaccinations.dueInYear' },
  { monthCount: 36, labelKey: 'pets.vaccinations.dueInThreeYears' },
] as const;

interface VaccinationFormProps {
  title: string;
  species: Species;
  vaccination?: Vaccination;
  isDeleting: boolean;
  onSave: (request: VaccinationRequest) => Promise<unknown>;
  onDelete: () => void;
}

export function VaccinationForm({
  title,
  species,
  vaccination,
  isDeleting,
  onSave,
  onDelete,
}: VaccinationFormProps) {
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: {
      name: vaccination?.name ?? '',
      givenOn: vaccination?.givenOn ?? null,
      dueOn: vaccination?.dueOn ?? null,
    },
    onSubmit: onSave,
  });
  const today = formatIsoDate(new Date());
  const computeDueDate = (monthCount: number) =>
    formatIsoDate(addMonths(parseTime(form.getFieldValue('givenOn') ?? today), monthCount));

  return (
    <FormScreen title={title} formState={formState} isDeleted={isDeleting}>
      <form.Field name="name">
        {(field) => (
          <View className="gap-1">
            <TextField label={t('pets.vaccinations.name')} {...bindField(field)} />
            <ChipGroup>
              {listCommonVaccines(species).map((name) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={field.state.value === name}
                  onPress={() => bindField(field).onChange(name)}
                />
              ))}
            </ChipGroup>
          </View>
        )}
      </form.Field>
      <form.Field name="givenOn">
        {(field) => (
          <View className="gap-1">
            <DateField
              label={t('pets.vaccinations.givenOn')}
              isOptional
              maximumDate={today}
              {...bindField(field)}
            />
            <ChipGroup>
              <Chip
                label={t('pets.vaccinations.givenToday')}
                onPress={() => bindField(field).onChange(today)}
              />
            </ChipGroup>
          </View>
        )}
      </form.Field>
      <form.Field name="dueOn">
        {(field) => (
          <View className="gap-1">
            <DateField label={t('pets.vaccinations.dueOn')} isOptional {...bindField(field)} />
            <ChipGroup>
              {INTERVALS.map(({ monthCount, labelKey }) => (
                <Chip
                  key={monthCount}
                  label={t(labelKey)}
                  onPress={() => bindField(field).onChange(computeDueDate(monthCount))}
                />
              ))}
            </ChipGroup>
          </View>
        )}
      </form.Field>
      <Notice tone="info" icon="notifications-outline" message={t('pets.vaccinations.dueHint')} />
      {vaccination && (
        <Button
          variant="dangerText"
          label={t('pets.vaccinations.delete')}
          isLoading={isDeleting}
          onPress={onDelete}
        />
      )}
    </FormScreen>
  );
}
