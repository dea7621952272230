import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { Card } from './Card';
import { ErrorNotice } from './Notice';

interface Props {
  failed: boolean;
  retry: () => void;
}

/** Stands in for records that are still being read, or could not be. */
export function Loading({ failed, retry }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return failed ? (
    <ErrorNotice
      text={t('common.readFailed')}
      actions={[{ label: t('common.tryAgain'), onPress: retry }]}
    />
  ) : (
    <Card>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.ink.brand}
      />
    </Card>
  );
}
