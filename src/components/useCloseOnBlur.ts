import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes an overlay that would otherwise cover the screen opened by a link or a notification. */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
}
