import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { useSettings } from '../../store/settingsStore';
import { THEME_NAMES } from '../../theme/palettes';
import { Choice } from '../../ui/Chip';
import { SwitchRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';

const THEMES = ['system', ...THEME_NAMES] as const;

export function DisplayScreen(): ReactElement {
  const settings = useSettings();
  return (
    <Page testID="display.screen">
      <Choice
        label={t('display.theme')}
        testID="display.theme"
        options={THEMES.map((value) => ({ value, label: t(`display.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => void useSettings.save({ theme })}
      />
      <SwitchRow
        icon="back-hand"
        title={t('display.gloves')}
        summary={t('display.glovesSummary')}
        testID="display.gloves"
        value={settings.gloves}
        onChange={(gloves) => void useSettings.save({ gloves })}
      />
    </Page>
  );
}
