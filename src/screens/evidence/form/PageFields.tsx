import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { LIMITS } from '@/domain/records/limits';
import { useWording } from '@/hooks/useWording';
import { chooseFiles, takePhoto } from '@/store/evidence/intake';
import { RADIUS, SIZE, SPACE, themedStyles, useTheme } from '@/theme';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { PageTile } from './PageTile';
import { Problems } from './Problems';
import type { Pages } from './usePages';

interface Props {
  pages: Pages;
  /** The width on offer. */
  room: number;
}

const LEAST_TILE = 76;

/** The pages of an item, and the ways to add, reorder and remove them. */
export function PageFields({ pages, room }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const styles = useStyles();
  const [wantsArranging, setArranging] = useState(false);
  const { names, busy, add } = pages;
  const arranging = wantsArranging && names.length > 1;
  const full = names.length >= LIMITS.entryFiles;

  const least = arranging ? 2 * SIZE.touch : LEAST_TILE;
  const across = Math.floor((room + SPACE.sm) / (least + SPACE.sm));
  const width = Math.floor((room + SPACE.sm) / across) - SPACE.sm;
  const hint =
    Platform.OS === 'ios' ? 'evidence.hintOnIphone' : 'evidence.hint';

  return (
    <>
      {(names.length > 0 || busy) && (
        <View style={styles.wrapping}>
          {names.map((name, index) => (
            <PageTile
              key={name}
              pages={pages}
              index={index}
              width={width}
              arranging={arranging}
            />
          ))}
          {busy && (
            <View style={[styles.coming, { width, minHeight: width }]}>
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.ink.brand}
              />
            </View>
          )}
        </View>
      )}
      <Problems problems={pages.problems} />
      {!full && (
        <View style={styles.wrapping}>
          <Button
            kind="compact"
            icon={Camera}
            label={t('evidence.addPhoto')}
            onPress={() => add(takePhoto)}
          />
          <Button
            kind="compact"
            icon={Paperclip}
            label={t('evidence.chooseFiles')}
            onPress={() => add(chooseFiles)}
          />
        </View>
      )}
      {(full || names.length === 0) && (
        <Text size="caption" ink="neutral">
          {full ? t('evidence.full', { most: LIMITS.entryFiles }) : t(hint)}
        </Text>
      )}
      {names.length > 1 && (
        <View style={styles.link}>
          <Button
            kind="link"
            label={t(arranging ? 'common.done' : 'evidence.arrange')}
            onPress={() => setArranging(!arranging)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  coming: {
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.tint.neutral,
  },
  // The link's touch target is taller than its words.
  link: { marginVertical: -SPACE.sm },
}));
