import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TONES, toneStyle, type Tone } from './tone';
import { Touchable } from './Touchable';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; testID?: string };

/** A status that cannot be pressed. */
export function Badge({ label, tone = 'plain', icon, testID }: BadgeProps): ReactElement {
  return (
    <Row gap="xs" testID={testID} style={[styles.badge, toneStyle(useTheme().colours, tone)]}>
      {icon && <Icon name={icon} size={16} colour={TONES[tone].text} />}
      <Text kind="caption" colour={TONES[tone].text} style={styles.text}>
        {label}
      </Text>
    </Row>
  );
}

/** A badge that can be pressed. It looks small, and takes a whole thumb. */
export function Pill({
  onPress,
  testID,
  ...badge
}: BadgeProps & { testID: string; onPress: () => void }): ReactElement {
  return (
    <Touchable label={badge.label} testID={testID} onPress={onPress}>
      <Badge {...badge} />
    </Touchable>
  );
}

type ChoiceProps<Value> = {
  label?: string;
  testID: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few, as chips. Each chip's test ID ends in its value. */
export function Choice<Value extends string | number>({
  label,
  testID,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colours } = useTheme();
  return (
    <Column>
      {!!label && (
        <Text kind="label" colour="quietText">
          {label}
        </Text>
      )}
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const tone = option.value === value ? 'accent' : 'plain';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              label={option.label}
              testID={`${testID}.${option.value}`}
              onPress={() => onChange(option.value)}
              style={[styles.chip, toneStyle(colours, tone)]}
            >
              <Text kind="strong" colour={TONES[tone].text} centred>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', borderRadius: RADIUS.round, paddingHorizontal: 10, paddingVertical: 6 },
  text: { fontWeight: '700', flexShrink: 1 },
  chip: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.lg },
});
