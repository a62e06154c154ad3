import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/text';
import { useTheme } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { HEADER_DP } from '../ui/Page';
import { Text } from '../ui/Text';

export function PageHeader({ options, navigation }: NativeStackHeaderProps): ReactElement {
  const { colours } = useTheme();
  const { top, left } = useSafeAreaInsets();
  return (
    <View
      style={{
        paddingTop: top,
        paddingLeft: left,
        backgroundColor: colours.card,
        borderColor: colours.outline,
        borderBottomWidth: 1,
      }}
    >
      <Row gap="xs" style={styles.row}>
        <IconButton icon="arrow-back" label={t('common.back')} testID="page.back" onPress={navigation.goBack} />
        <Text kind="section" role="heading" numberOfLines={1} style={styles.title}>
          {options.title}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: HEADER_DP, paddingHorizontal: SPACE.xs }, title: { flex: 1 } });
