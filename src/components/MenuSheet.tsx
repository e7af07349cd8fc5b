import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuOption {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** A false entry is skipped. */
  options: (MenuOption | false)[];
  onClose: () => void;
}

/** A sheet of actions or choices. It closes when one is tapped. */
export function MenuSheet({ title, options, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map(
          (option, index) =>
            option && (
              <Row
                key={index}
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                tone={option.isDestructive ? 'danger' : 'success'}
                trailing={
                  option.isSelected ? (
                    <Icon name="checkmark-circle" size={22} color="link" />
                  ) : (
                    <View />
                  )
                }
                onPress={() => {
                  onClose();
                  option.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
