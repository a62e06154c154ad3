import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Column } from './Layout';
import { Text } from './Text';

type Props = TextInputProps & { label: string; testID: string; error?: string | null; hint?: string; grow?: boolean };

export function Field({ label, error, hint, grow, ...input }: Props): ReactElement {
  const { name, colours, touchDp } = useTheme();
  const [focused, setFocused] = useState(false);
  const paint = {
    minHeight: touchDp,
    color: colours.text,
    outlineColor: colours.accent,
    outlineStyle: 'solid' as const,
    outlineWidth: focused ? 2 : 0,
    backgroundColor: colours.card,
    borderColor: error ? colours.alarm : colours.outline,
  };
  return (
    <Column gap="xs" grow={grow}>
      <Text kind="label" colour="quietText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.quietText}
        keyboardAppearance={name === 'light' ? 'light' : 'dark'}
        style={[styles.input, paint]}
        {...input}
        onFocus={(event) => (setFocused(true), input.onFocus?.(event))}
        onBlur={(event) => (setFocused(false), input.onBlur?.(event))}
      />
      {!!(error || hint) && (
        <Text
          kind="caption"
          colour={error ? 'alarm' : 'quietText'}
          role={error ? 'alert' : undefined}
          testID={`${input.testID}.note`}
        >
          {error || hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { borderWidth: 1, borderRadius: RADIUS.control, paddingHorizontal: SPACE.md, fontSize: 16 },
});
