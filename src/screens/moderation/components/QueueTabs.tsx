import type { QueueCounts } from '@/api/generated';
import { ChipRow } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

// The server stops counting just above this.
const MAX_COUNT = 99;

function formatCount(count: number): string {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

interface QueueTabsProps<Queue> {
  queues: readonly Queue[];
  counts: QueueCounts | undefined;
  value: Queue;
  onChange: (queue: Queue) => void;
}

/** The band's tiles: each shows a queue's size, and selects that queue. */
export function QueueTabs<Queue extends keyof QueueCounts>({
  queues,
  counts,
  value,
  onChange,
}: QueueTabsProps<Queue>) {
  return (
    <ChipRow>
      {queues.map((queue) => {
        const isSelected = queue === value;
        const color = isSelected ? 'link' : 'onHeader';
        const queueName: keyof QueueCounts = queue;
        return (
          <Touchable
            key={queue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(queue)}
            className={`grow rounded-2xl border-[1.5px] px-2 py-2 ${isSelected ? 'border-accent bg-surface' : 'border-transparent bg-header-tile'}`}
          >
            <Text variant="header" color={color} align="center">
              {counts ? formatCount(counts[queue]) : '–'}
            </Text>
            <Text variant="caption" color={color} align="center">
              {t(`moderation.queues.${queueName}.label`)}
            </Text>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}
