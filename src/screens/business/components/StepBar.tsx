import { View } from 'react-native';

const SEGMENT_CLASSES = {
  card: { filled: 'bg-accent', empty: 'bg-track' },
  header: { filled: 'bg-on-header', empty: 'bg-header-control' },
};

interface StepBarProps {
  stepCount: number;
  filledCount: number;
  variant?: keyof typeof SEGMENT_CLASSES;
}

/** A decorative progress bar of equal segments. The text beside it states the progress. */
export function StepBar({ stepCount, filledCount, variant = 'card' }: StepBarProps) {
  const { filled, empty } = SEGMENT_CLASSES[variant];
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < filledCount ? filled : empty}`}
        />
      ))}
    </View>
  );
}
