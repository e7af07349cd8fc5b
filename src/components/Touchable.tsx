import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** The accessible name. Omit it when the visible text names the control. */
  label?: string;
}

/** The base of everything tappable: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  className = '',
  disabled,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`active:opacity-70 ${disabled ? 'opacity-50' : 'opacity-100'} ${className}`}
      {...props}
    />
  );
}
