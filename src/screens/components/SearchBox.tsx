import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Input } from './form/Input';
import { Icon } from './Icon';

interface Props {
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon of={Search} ink={focused ? 'brand' : 'neutral'} />
      <Input
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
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

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.divider,
  },
  focused: {
    borderColor: colors.ink.brand,
    boxShadow: `0 0 0 1px ${colors.ink.brand}`,
  },
}));
