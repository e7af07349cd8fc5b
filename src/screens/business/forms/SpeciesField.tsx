import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Illustration } from '@/components/Illustration';
import { t } from '@/i18n';
import { ALL_SPECIES, type Species, SPECIES_ILLUSTRATIONS } from '@/theme/illustrations';

interface SpeciesFieldProps {
  value: Species[];
  onChange: (species: Species[]) => void;
  error?: string;
}

export function SpeciesField({ value, onChange, error }: SpeciesFieldProps) {
  const toggleSpecies = (toggled: Species) =>
    onChange(
      ALL_SPECIES.filter((species) =>
        species === toggled ? !value.includes(species) : value.includes(species),
      ),
    );
  return (
    <Field label={t('services.species')} error={error}>
      <ChipGroup>
        {ALL_SPECIES.map((species) => (
          <Chip
            key={species}
            isMultiple
            label={t(`common.species.${species}`)}
            leading={<Illustration name={SPECIES_ILLUSTRATIONS[species]} size={22} />}
            isSelected={value.includes(species)}
            onPress={() => toggleSpecies(species)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
