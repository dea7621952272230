import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '@/theme';
import { Button, type ButtonAction } from './Button';

interface Props {
  actions: (ButtonAction | false)[];
}

/** Lesser actions, two to a line. */
export function Links({ actions }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.links}>
      {actions.map(
        action =>
          action && (
            <View key={action.label} style={styles.link}>
              <Button kind="link" {...action} />
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles(({ stacked }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  link: { width: stacked ? '100%' : '49.9%', paddingRight: SPACE.md },
}));
