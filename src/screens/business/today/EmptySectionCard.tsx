import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Row } from '@/components/Row';
import type { IllustrationName } from '@/theme/illustrations';

interface EmptySectionCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function EmptySectionCard({ illustration, title, message }: EmptySectionCardProps) {
  return (
    <Card className="px-4 py-1">
      <Row
        leading={<Illustration name={illustration} size={44} />}
        title={title}
        subtitle={message}
      />
    </Card>
  );
}
