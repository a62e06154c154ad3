import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneStyle } from './tone';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  summary?: string;
  icon?: IconName;
  testID: string;
  onPress: () => void;
  trailing?: ReactNode;
  checked?: boolean;
};

/** A titled row that leads somewhere or does something. */
export function ListRow({ title, summary, icon, trailing, checked, ...rest }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Touchable
      label={summary ? `${title}, ${summary}` : title}
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      style={[styles.row, toneStyle(colours, 'plain')]}
      {...rest}
    >
      {icon && <Icon name={icon} colour="accent" />}
      <View style={styles.words}>
        <Text kind="strong">{title}</Text>
        {!!summary && (
          <Text kind="caption" colour="quietText">
            {summary}
          </Text>
        )}
      </View>
      {trailing === undefined ? <Icon name="chevron-right" colour="quietText" /> : trailing}
    </Touchable>
  );
}

type SwitchProps = Pick<Props, 'title' | 'summary' | 'icon' | 'testID'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. It is drawn here because the system's stays bright at night. */
export function SwitchRow({ value, onChange, ...row }: SwitchProps): ReactElement {
  const { colours } = useTheme();
  const trailing = (
    <View
      style={[
        styles.track,
        value
          ? { backgroundColor: colours.accent, borderColor: colours.accent, alignItems: 'flex-end' }
          : { borderColor: colours.quietText },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: value ? colours.onAccent : colours.quietText }]} />
    </View>
  );
  return <ListRow {...row} checked={value} trailing={trailing} onPress={() => onChange(!value)} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.tile,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, gap: 2 },
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: RADIUS.round },
  knob: { width: 18, height: 18, borderRadius: RADIUS.round },
});
