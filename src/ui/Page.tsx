import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { MAX_CONTENT_DP, SPACE } from '../theme/tokens';
import { Text } from './Text';

type Props = {
  testID: string;
  /** For a tab's page. A pushed page has its title in the header. */
  title?: string;
  /** False where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Page({ testID, title, scrolls = true, footer, children }: Props): ReactElement {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  // A tab's page has the tab bar below it, and a pushed page has the header above it.
  const safeArea = {
    paddingTop: title ? insets.top : 0,
    paddingBottom: title ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const content = (
    <View style={[styles.content, !scrolls && styles.fill]}>
      {!!title && (
        <Text kind="pageTitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
  return (
    <View testID={testID} style={[styles.fill, safeArea, { backgroundColor: colours.page }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={title ? 0 : insets.top + HEADER_DP}
        style={styles.fill}
      >
        {scrolls ? <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView> : content}
        {footer && <View style={[styles.content, styles.footer, { borderColor: colours.outline }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export const HEADER_DP = 56;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_DP,
    alignSelf: 'center',
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.lg,
    gap: SPACE.lg,
  },
  footer: { borderTopWidth: 1, paddingVertical: SPACE.md, gap: SPACE.sm },
});
