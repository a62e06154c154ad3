import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { Column } from '../../ui/Layout';

/** The frame of each panel under the chart. */
export function DockPanel({ testID, children }: { testID: string; children: ReactNode }): ReactElement {
  const { colours } = useTheme();
  return (
    <Column testID={testID} style={[styles.panel, { backgroundColor: colours.page, borderColor: colours.outline }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderTopWidth: 1 },
});
