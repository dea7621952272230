import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { SPACE, useTheme } from '@/theme';
import { Icon } from '../../components/Icon';
import { Content } from '../../components/layout/Content';
import { Scroll } from '../../components/layout/Scroll';
import { Text } from '../../components/Text';

/** Stands in for a file that is on its way, or missing. */
export function Placeholder({ missing }: { missing: boolean }): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <Scroll centered onlyText={missing}>
      <Content style={styles.content}>
        {missing ? (
          <>
            <Icon of={ImageOff} ink="neutral" size={32} />
            <Text center ink="neutral">
              {t('evidence.viewer.missing')}
            </Text>
          </>
        ) : (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.ink.brand}
          />
        )}
      </Content>
    </Scroll>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: SPACE.sm },
});
