import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { IconButton } from './Button';
import { Input } from './form/Input';
import { Icon } from './Icon';

interface Props {
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ value, onChange }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.box}>
      <Icon of={Search} ink="neutral" />
      <Input
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
});
