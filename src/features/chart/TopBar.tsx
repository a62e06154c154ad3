import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { UNKNOWN } from '../../lib/units/formatter';
import { useFormatter } from '../../store/settingsStore';
import { Instrument } from '../../ui/Instrument';
import { Column, Row } from '../../ui/Layout';
import { useLiveShip } from '../position/useLiveShip';
import { Slot } from '../slots/Slot';

const GPS_TONES = { none: 'caution', fresh: 'plain', ageing: 'caution', stale: 'alarm' } as const;

export function TopBar(): ReactElement {
  const format = useFormatter();
  const { last, live, quality, nowMs } = useLiveShip();
  const accuracyM = live?.fix.accuracyM ?? null;
  const gps = !last
    ? { value: t('chart.noFix'), unit: '' }
    : {
        value: accuracyM === null ? UNKNOWN : `±${Math.ceil(accuracyM)}`,
        unit: quality === 'fresh' ? 'm' : t('chart.fixAge', { age: format.duration(nowMs - last.fix.timeMs) }),
      };
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Instrument testID="chart.sog" label={t('chart.sog')} reading={format.speed(live?.sogKn ?? null)} />
        <Instrument
          testID="chart.cog"
          label={t('chart.cog')}
          reading={format.bearing(live?.cogDeg ?? null, live?.fix)}
        />
        <Instrument testID="chart.gps" label={t('chart.gps')} reading={gps} tone={GPS_TONES[quality]} />
      </Row>
      <Slot slot="topBar" />
    </Column>
  );
}
