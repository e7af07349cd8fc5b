import { Switch } from 'react-native';

import { useColors } from '@/theme/useColors';

import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.white}
          trackColor={{ true: colors.accent, false: colors.placeholder }}
        />
      }
    />
  );
}
