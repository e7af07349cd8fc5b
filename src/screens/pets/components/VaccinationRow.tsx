import { View } from 'react-native';

import type { Vaccination } from '@/api/generated';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatFullDate } from '@/format/dates';
import { joinLines } from '@/format/text';
import { t } from '@/i18n';

import { getDueStatus } from '../vaccinations';

interface VaccinationRowProps {
  vaccination: Vaccination;
  onPress?: () => void;
}

export function VaccinationRow({ vaccination, onPress }: VaccinationRowProps) {
  const { name, givenOn, dueOn } = vaccination;
  const status = getDueStatus(vaccination);
  const classes = 'gap-1 py-3';
  const content = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text isStrong className="shrink">
          {name}
        </Text>
        {status && <Pill label={status.label} tone={status.tone} />}
      </View>
      <Text variant="caption" color="secondaryText">
        {joinLines([
          dueOn && t('pets.vaccinations.dueLine', { date: formatFullDate(dueOn) }),
          givenOn && t('pets.vaccinations.givenLine', { date: formatFullDate(givenOn) }),
        ])}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable className={classes} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={classes}>{content}</View>
  );
}
