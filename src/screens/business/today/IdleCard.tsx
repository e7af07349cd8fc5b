import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Row } from '@/components/Row';
import type { IllustrationName } from '@/theme/illustrations';

interface IdleCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** The compact empty state of one section. */
export function IdleCard({ illustration, title, message }: IdleCardProps) {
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
