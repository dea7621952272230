import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, themedStyles, useTheme } from '@/theme';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

/** Stands in for a photo that is on its way, or missing. */
export function PhotoPlaceholder({
  missing,
}: {
  missing?: boolean;
}): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      {missing ? (
        <>
          <Icon of={ImageOff} ink="neutral" size={32} />
          <Text center ink="neutral">
            {t('evidence.photo.missing')}
          </Text>
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.ink.brand}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  placeholder: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint.neutral,
  },
}));
