import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Content } from '../../components/layout/Content';
import { Scroll } from '../../components/layout/Scroll';
import { ErrorNotice } from '../../components/Notice';
import { Text } from '../../components/Text';

interface Props {
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({ wasWrong, onSubmit }: Props): ReactNode {
  const { t } = useWording();
  const { control, getValues } = useForm({ defaultValues: { password: '' } });
  const submit = (): void => onSubmit(getValues('password'));
  return (
    <Scroll centered>
      <Content style={styles.content}>
        <Card>
          <Text>{t('evidence.password.needed')}</Text>
          <ErrorNotice text={wasWrong ? t('evidence.password.wrong') : null} />
          <TextField
            secureTextEntry
            control={control}
            name="password"
            label={t('evidence.password.label')}
            autoCapitalize="none"
            autoCorrect={false}
            importantForAutofill="no"
            onSubmitEditing={submit}
          />
          <Button label={t('evidence.password.open')} onPress={submit} />
        </Card>
      </Content>
    </Scroll>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: SPACE.md } });
