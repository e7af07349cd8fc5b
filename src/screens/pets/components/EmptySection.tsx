import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import type { IllustrationName } from '@/theme/illustrations';

interface EmptySectionProps {
  illustration: IllustrationName;
  message: string;
}

export function EmptySection({ illustration, message }: EmptySectionProps) {
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <Illustration name={illustration} size={44} />
      <Text color="secondaryText" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}
