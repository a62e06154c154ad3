import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { unitsSchema } from '../../lib/units/units';
import { useUnits } from '../../store/settingsStore';
import { Choice } from '../../ui/Chip';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';

const { shape } = unitsSchema;

export function UnitsScreen(): ReactElement {
  const units = useUnits();
  return (
    <Page testID="units.screen">
      <Choice
        label={t('units.system')}
        testID="units.system"
        options={shape.system.unwrap().options.map((value) => ({ value, label: t(`units.systems.${value}`) }))}
        value={units.system}
        onChange={(system) => void useUnits.save({ system })}
      />
      <Choice
        label={t('units.depth')}
        testID="units.depth"
        options={shape.depth.unwrap().options.map((value) => ({ value, label: t(`units.depths.${value}`) }))}
        value={units.depth}
        onChange={(depth) => void useUnits.save({ depth })}
      />
      <Choice
        label={t('units.position')}
        testID="units.position"
        options={shape.position.unwrap().options.map((value) => ({ value, label: t(`units.positions.${value}`) }))}
        value={units.position}
        onChange={(position) => void useUnits.save({ position })}
      />
      <Choice
        label={t('units.north')}
        testID="units.north"
        options={shape.north.unwrap().options.map((value) => ({ value, label: t(`units.norths.${value}`) }))}
        value={units.north}
        onChange={(north) => void useUnits.save({ north })}
      />
      <Text kind="caption" colour="quietText">
        {t('units.northNote')}
      </Text>
    </Page>
  );
}
