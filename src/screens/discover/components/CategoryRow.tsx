import { View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { ALL_CATEGORIES, type Category, CATEGORY_ILLUSTRATIONS } from '@/theme/illustrations';
import { applyOpacity, useColors } from '@/theme/useColors';
import { useIsNarrow } from '@/theme/useIsNarrow';

interface CategoryRowProps {
  value?: Category;
  onChange: (category: Category | undefined) => void;
}

/** Tapping the selected category clears it. */
export function CategoryRow({ value, onChange }: CategoryRowProps) {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    <ChipRow>
      {ALL_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undefined : category)}
            className="grow items-center gap-1"
          >
            <View
              className={`h-[50px] w-[50px] items-center justify-center rounded-2xl border-2 ${isSelected ? 'border-link' : 'border-transparent'}`}
              style={{ backgroundColor: applyOpacity(colors[category], 0.16) }}
            >
              <Illustration name={CATEGORY_ILLUSTRATIONS[category]} size={32} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'link' : 'primaryText'}
              className={isNarrow ? 'px-1' : 'px-0'}
            >
              {t(`common.categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}
