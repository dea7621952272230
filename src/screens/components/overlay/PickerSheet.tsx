import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { once } from '@/helper/once';
import { searchable, searchWords, withoutSpaces } from '@/helper/search';
import { useWording } from '@/hooks/useWording';
import { SIZE, SPACE, themedStyles, useTheme, type Tone } from '@/theme';
import type { Glyph } from '../Icon';
import { Content } from '../layout/Content';
import { List } from '../layout/List';
import { Row } from '../Row';
import { SearchBox } from '../SearchBox';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface PickerOption<T extends string = string> {
  value: T;
  label: string;
  detail?: string;
  figure?: string;
  icon?: Glyph;
  tone?: Tone;
}

export interface PickerProps<T extends string> {
  title: string;
  options: readonly PickerOption<T>[];
  /** With this the options are radio buttons; without it, plain buttons. */
  chosen?: string;
}

interface Props<T extends string> extends PickerProps<T> {
  onClose: (value?: T) => void;
}

/** More options than this get a search box and a full-height list. */
const FEW = 8;

/** A debt's reference is in its detail. */
const textOf = ({ label, detail = '' }: PickerOption): string =>
  searchable(`${label}\n${withoutSpaces(detail)}`);

export function PickerSheet<T extends string>({
  title,
  options,
  chosen,
  onClose,
}: Props<T>): ReactNode {
  const { t } = useWording();
  const { scale } = useTheme();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  // Worked out at the first keystroke, so that the sheet opens without it.
  const texts = useMemo(() => once(() => options.map(textOf)), [options]);
  const matches = useMemo(() => {
    const words = searchWords(query);
    return options.filter((_, at) =>
      words.every(word => texts()[at].includes(word)),
    );
  }, [options, query, texts]);

  const row = ({ value, label, ...rest }: PickerOption<T>): ReactNode => (
    <View key={value} style={styles.option}>
      <Row
        {...rest}
        chevron={chosen === undefined}
        title={label}
        current={chosen === undefined ? undefined : value === chosen}
        onPress={() => onClose(value)}
      />
    </View>
  );

  if (options.length <= FEW) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>{options.map(row)}</View>
      </Sheet>
    );
  }
  return (
    <Sheet tall title={title} onClose={onClose}>
      <Content style={styles.search}>
        <SearchBox value={query} onChange={setQuery} />
        {matches.length === 0 && (
          <Text ink="neutral">{t('common.noMatch')}</Text>
        )}
      </Content>
      <List
        data={matches}
        extraData={styles}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => <Content>{row(item)}</Content>}
        estimatedItemSize={SIZE.touch * scale}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  option: { borderTopWidth: 1, borderTopColor: colors.divider },
  search: { paddingBottom: SPACE.sm },
}));
