import type { ReactElement } from 'react';

import { openPage } from '../../features/routing/pages';
import { Slot } from '../../features/slots/Slot';
import { t } from '../../i18n/text';
import { lengthText, lengthUnitFor } from '../../lib/boat/boatLengths';
import { useBoat } from '../../store/boatStore';
import { useSettings, useUnits } from '../../store/settingsStore';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';

declare global {
  interface PageParams {
    Display: undefined;
    Units: undefined;
    Boat: undefined;
    SafetyNotice: undefined;
    Credits: undefined;
  }
}

export function SettingsScreen(): ReactElement {
  const theme = useSettings((state) => state.theme);
  const { system, depth, north } = useUnits();
  const draftM = useBoat((state) => state.draftM);
  const unit = lengthUnitFor(depth);
  const units = [t(`units.systems.${system}`), t(`units.depths.${depth}`), t(`units.norths.${north}`)].join(' · ');
  const boat = draftM === null ? t('boat.noDraft') : t('boat.summary', { length: lengthText(draftM, unit), unit });
  return (
    <Page testID="settings.screen">
      <Column>
        <ListRow
          icon="brightness-6"
          title={t('display.title')}
          summary={t(`display.themes.${theme}`)}
          testID="settings.display"
          onPress={() => openPage('Display')}
        />
        <ListRow
          icon="straighten"
          title={t('units.title')}
          summary={units}
          testID="settings.units"
          onPress={() => openPage('Units')}
        />
        <ListRow
          icon="sailing"
          title={t('boat.title')}
          summary={boat}
          testID="settings.boat"
          onPress={() => openPage('Boat')}
        />
        <Slot slot="settingsRows" />
        <ListRow
          icon="health-and-safety"
          title={t('notice.title')}
          summary={t('safety.title')}
          testID="settings.notice"
          onPress={() => openPage('SafetyNotice')}
        />
        <ListRow
          icon="info-outline"
          title={t('credits.title')}
          summary={t('credits.summary')}
          testID="settings.credits"
          onPress={() => openPage('Credits')}
        />
      </Column>
    </Page>
  );
}
