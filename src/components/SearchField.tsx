import { View } from 'react-native';

import { t } from '@/i18n';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'onChange'> {
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ onChange, ...inputProps }: SearchFieldProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-border bg-surface pe-1 ps-4">
      <Icon name="search" size={18} color="secondaryText" />
      <Input
        returnKeyType="search"
        autoCorrect={false}
        maxLength={100}
        onChangeText={onChange}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
