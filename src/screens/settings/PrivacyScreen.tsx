import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Card } from '../components/Card';
import { Screen } from '../components/layout/Screen';
import { Text } from '../components/Text';

const PARTS = [
  'stored',
  'permissions',
  'sharing',
  'lock',
  'lockLimits',
  'log',
  'deleting',
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen onlyText title={t('privacy.title')}>
      {PARTS.map(part => (
        <Card key={part}>
          <Text heading={2} size="body">
            {t(`privacy.${part}.title`)}
          </Text>
          <Text>{t(`privacy.${part}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
