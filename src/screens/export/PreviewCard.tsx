import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Section } from '@/domain/export/blocks';
import { linesOf } from '@/domain/export/text';
import { SPACE, useTheme } from '@/theme';
import { Card } from '../components/Card';
import { Text } from '../components/Text';

/** A long history runs over several cards, so that the list mounts little of it at a time. */
const PIECES_IN_CARD = 12;

interface Excerpt {
  key: string;
  section: Section;
  from: number;
}

export function excerptsOf(sections: readonly Section[]): Excerpt[] {
  const excerpts: Excerpt[] = [];
  sections.forEach((section, index) => {
    for (let from = 0; from < section.length; from += PIECES_IN_CARD) {
      excerpts.push({ key: `${index}:${from}`, section, from });
    }
  });
  return excerpts;
}

export function PreviewCard({ excerpt }: { excerpt: Excerpt }): ReactNode {
  const { cardRoom } = useTheme();
  const { section, from } = excerpt;
  const before = from > 0 ? section[from - 1]() : undefined;
  const blocks = section
    .slice(from, from + PIECES_IN_CARD)
    .map(piece => piece());

  return (
    <Card>
      {blocks.map((block, index) =>
        block.kind === 'title' || block.kind === 'heading' ? (
          <Text key={index} heading={2}>
            {block.text}
          </Text>
        ) : (
          <View key={index} accessible>
            {linesOf(block, blocks[index - 1] ?? before).map(
              ({ text, depth }, at, lines) => (
                <Text
                  key={at}
                  size="caption"
                  bold={
                    block.kind === 'notice' ||
                    (depth === 0 && lines[at + 1]?.depth > 0)
                  }
                  room={cardRoom - depth * SPACE.sm}
                  style={{ paddingLeft: depth * SPACE.sm }}
                >
                  {text}
                </Text>
              ),
            )}
          </View>
        ),
      )}
    </Card>
  );
}
