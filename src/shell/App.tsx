import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { t } from '../i18n/text';
import { messageOf } from '../lib/basics/inputError';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { startUp } from './startUp';
import { ThemeProvider } from './ThemeProvider';
import { Workspace } from './Workspace';

function StartGate(): ReactElement {
  const [state, setState] = useState<'starting' | 'started' | { cause: string }>('starting');
  useEffect(() => {
    if (state === 'starting')
      startUp().then(
        () => setState('started'),
        (error) => setState({ cause: messageOf(error) }),
      );
  }, [state]);
  if (state === 'starting') return <ActivityIndicator size="large" style={styles.fill} />;
  if (state === 'started') return <Workspace />;
  return (
    <Page testID="startUp.failed" title={t('startUp.failedTitle')}>
      <Text>{t('startUp.failedBody', state)}</Text>
      <Button label={t('common.retry')} testID="startUp.retry" onPress={() => setState('starting')} />
    </Page>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <ThemeProvider>
          <StartGate />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
