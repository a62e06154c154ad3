import { useEffect, type ReactElement } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { closeSheet, useSheets, type Sheet } from './sheets';
import { Text } from './Text';

function SheetFrame({ sheet, covered }: { sheet: Sheet; covered: boolean }): ReactElement {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (closeSheet(), true));
    return () => subscription.remove();
  }, []);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, covered && styles.covered]}>
      <Pressable
        aria-hidden
        focusable={false}
        testID="sheet.backdrop"
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={sheet.title}
        testID={sheet.testID}
        style={[styles.sheet, { backgroundColor: colours.page, borderColor: colours.outline }]}
      >
        <View style={[styles.handle, { backgroundColor: colours.outline }]} />
        <Row style={styles.heading}>
          <Text kind="sheetTitle" role="heading" style={styles.title}>
            {sheet.title}
          </Text>
          <IconButton icon="close" label={t('common.close')} testID="sheet.close" onPress={closeSheet} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.lg }]}
        >
          {sheet.content}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

export function SheetHost(): ReactElement {
  const sheet = useSheets((state) => state.sheet);
  const confirmation = useSheets((state) => state.confirmation);
  return (
    <>
      {sheet && <SheetFrame key={sheet.testID} sheet={sheet} covered={confirmation !== null} />}
      {confirmation && <SheetFrame sheet={confirmation} covered={false} />}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(0, 0, 0, 0.52)',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  covered: { display: 'none' },
  sheet: {
    width: '100%',
    maxWidth: 600,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: SPACE.sm },
  heading: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.sm },
});
