import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, useTheme } from '@/theme';
import { Content } from './Content';
import { List } from './List';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

interface Props<T> extends FrameProps {
  items: readonly T[];
  keyOf: (item: T) => string;
  /** Called again only when the item or `extraData` changes. */
  renderItem: (item: T) => ReactNode;
  /** A usual row's height at normal text size. */
  rowHeight: number;
  extraData?: unknown;
  /** No gap between the items. */
  joined?: boolean;
  onEndReached?: () => void;
}

const HEADER_AND_CARD = 260;

/** A `Screen` whose children are followed by a list that mounts only what shows. */
export function ListScreen<T>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  extraData,
  joined,
  onEndReached,
  ...frame
}: Props<T>): ReactNode {
  const { scale } = useTheme();
  return (
    <ScreenFrame
      {...frame}
      scrolling={(top, bottom) => (
        <List
          data={items}
          extraData={extraData}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <Content style={!joined && styles.item}>{renderItem(item)}</Content>
          )}
          estimatedItemSize={rowHeight * scale + SPACE.sm}
          estimatedHeaderSize={HEADER_AND_CARD * scale}
          onEndReached={onEndReached}
          ListHeaderComponent={top}
          ListFooterComponent={bottom}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.sm },
});
