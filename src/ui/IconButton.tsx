import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, toneStyle, type Tone } from './tone';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  testID: string;
  onPress: () => void;
  /** With a tone it is a tile that can float over the chart. Without one, a bare icon. */
  tone?: Tone;
  caption?: string;
  disabled?: boolean;
};

export function IconButton({ icon, tone, caption, ...rest }: Props): ReactElement {
  const { colours } = useTheme();
  const colour = tone ? TONES[tone].text : 'quietText';
  return (
    <Touchable style={[styles.button, tone && toneStyle(colours, tone), !!caption && styles.captioned]} {...rest}>
      <Icon name={icon} colour={colour} />
      {!!caption && (
        <Text kind="tab" colour={colour} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.tile },
  captioned: { minWidth: 56, minHeight: 56, paddingHorizontal: 4 },
});
