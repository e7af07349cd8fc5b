import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

const CARD_CLASSES = 'rounded-2xl border border-border bg-surface';

interface CardProps extends PropsWithChildren {
  /** Replaces the default padding and gap. */
  className?: string;
  onPress?: () => void;
}

export function Card({ className = 'gap-3 p-4', onPress, children }: CardProps) {
  const classes = `${CARD_CLASSES} ${className}`;
  return onPress ? (
    <Touchable className={classes} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View className={classes}>{children}</View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between them. For a short, bounded list. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <Card className="px-3">
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
