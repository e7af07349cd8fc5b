import { View } from 'react-native';

import { t } from '@/i18n';

import { Field, type FieldProps, getInputClasses } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function SelectField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <View className={getInputClasses(Boolean(fieldProps.error))}>
        <Touchable
          label={valueText ? `${fieldProps.label}: ${valueText}` : fieldProps.label}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row items-center gap-2"
        >
          <Text variant="chat" color={valueText ? 'primaryText' : 'placeholder'} className="flex-1">
            {valueText ?? placeholder}
          </Text>
          <Icon name={icon} size={18} color="secondaryText" />
        </Touchable>
        {valueText && onClear ? (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={onClear}
            className="-me-2"
          />
        ) : null}
      </View>
    </Field>
  );
}
