import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LANGUAGES } from '@/domain/records';
import { useAppDispatch, useSettings } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { changeSettings } from '@/store/settings/settings';
import { RowCard } from '../components/Card';
import { Screen } from '../components/layout/Screen';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { languageName } from './languageName';

const CHOICES = ['system', ...LANGUAGES] as const;

export default function LanguageScreen(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const settings = useSettings();
  return (
    <Screen title={t('settings.language')}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        <RowCard>
          {CHOICES.map(language => (
            <Row
              key={language}
              title={languageName(language, t)}
              current={language === settings.language}
              onPress={() =>
                attempt(() => dispatch(changeSettings({ language })))
              }
            />
          ))}
        </RowCard>
      </View>
      <Text size="caption" ink="neutral" center>
        {t('settings.languageNote')}
      </Text>
    </Screen>
  );
}
