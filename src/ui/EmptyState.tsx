import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export function EmptyState({
  icon,
  title,
  body,
  children,
}: {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="md" style={styles.centred}>
      <Icon name={icon} size={48} colour="quietText" />
      <Text kind="section" centred>
        {title}
      </Text>
      <Text colour="quietText" centred>
        {body}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', paddingVertical: SPACE.xxl } });
