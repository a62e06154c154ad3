import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBanners } from '../features/alerts/AlertBanners';
import { MobButton } from '../features/navigation/MobButton';
import { navigationRef, type Pages } from '../features/routing/pages';
import { SlotContext } from '../features/slots/Slot';
import { RootNavigator } from '../navigation/RootNavigator';
import { FirstRunScreen } from '../screens/FirstRunScreen';
import { useSettings } from '../store/settingsStore';
import { useTheme } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { Column } from '../ui/Layout';
import { SheetHost } from '../ui/SheetHost';
import { useSheets } from '../ui/sheets';
import { ToastHost } from '../ui/Toast';
import { AREAS } from './areas';

const SLOT_FILLS = AREAS.flatMap((area) => area.slots ?? []);
const PAGES: Pages = Object.assign({}, ...AREAS.map((area) => area.pages));

/** The started app: first run or the tabs, under its sheets, alerts and toasts. */
export function Workspace(): ReactElement {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const ready = useSettings((state) => state.firstRunDone && state.safetyAcceptedAtMs !== null);
  const hasSheet = useSheets((state) => state.sheet !== null || state.confirmation !== null);
  const [onChart, setOnChart] = useState(true);
  const noteScreen = (): void => setOnChart(navigationRef.getCurrentRoute()?.name === 'Chart');
  return (
    <SlotContext value={SLOT_FILLS}>
      {ready ? (
        <NavigationContainer
          ref={navigationRef}
          onReady={noteScreen}
          onStateChange={noteScreen}
          documentTitle={{ enabled: false }}
          theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.page } }}
        >
          <RootNavigator pages={PAGES} />
        </NavigationContainer>
      ) : (
        <FirstRunScreen />
      )}
      <SheetHost />
      {/* A sheet covers the chart's own MOB button. */}
      {ready && onChart && hasSheet && (
        <Column style={[styles.mob, { top: top + SPACE.sm }]}>
          <MobButton />
        </Column>
      )}
      <Column gap="xs" style={[styles.messages, { top: top + SPACE.sm }]}>
        {/* The chart shows alerts itself, clear of its instruments. */}
        {!(ready && onChart) && <AlertBanners />}
        <ToastHost />
      </Column>
    </SlotContext>
  );
}

const styles = StyleSheet.create({
  mob: { position: 'absolute', right: SPACE.sm },
  messages: { position: 'absolute', alignSelf: 'center', width: '94%', maxWidth: 520, pointerEvents: 'box-none' },
});
