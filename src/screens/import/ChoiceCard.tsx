import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Card } from '../components/Card';
import { Segments, type Option } from '../components/Segments';
import { Text } from '../components/Text';

interface Props<T> {
  question: string;
  hint?: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** A screen reader says the question as it appears. */
  announced?: boolean;
}

export function ChoiceCard<T>({
  question,
  hint,
  announced,
  ...choice
}: Props<T>): ReactNode {
  useAnnouncement(announced ? question : null);
  return (
    <Card>
      <Text heading={2} size="body">
        {question}
      </Text>
      <Segments label={question} {...choice} />
      {!!hint && (
        <Text size="caption" ink="neutral">
          {hint}
        </Text>
      )}
    </Card>
  );
}
