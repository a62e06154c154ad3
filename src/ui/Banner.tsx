import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { TONES, toneStyle, type Tone } from './tone';
import { Touchable } from './Touchable';

export type BannerAction = { label: string; run: () => void };
type Props = {
  message: string;
  testID: string;
  tone?: Tone;
  icon?: IconName;
  action?: BannerAction;
  onDismiss?: () => void;
};

export function Banner({ message, testID, tone = 'plain', icon, action, onDismiss }: Props): ReactElement {
  const { colours, touchDp } = useTheme();
  const colour = TONES[tone].text;
  return (
    <Row testID={testID} role="alert" style={[styles.banner, toneStyle(colours, tone), { minHeight: touchDp }]}>
      {icon && <Icon name={icon} size={20} colour={colour} />}
      <Text colour={colour} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} testID={`${testID}.action`} onPress={action.run} style={styles.control}>
          <Text kind="strong" colour={colour} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable label={t('common.dismiss')} testID={`${testID}.dismiss`} onPress={onDismiss} style={styles.control}>
          <Icon name="close" size={20} colour={colour} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.control, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  message: { flex: 1, fontWeight: '600', lineHeight: 19, paddingVertical: SPACE.sm },
  control: { alignItems: 'center', paddingHorizontal: SPACE.xs },
  action: { textDecorationLine: 'underline' },
});
