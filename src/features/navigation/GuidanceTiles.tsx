import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { METRES_PER_NM } from '../../lib/geo/sphere';
import { etaMs } from '../../lib/guidance/eta';
import { readGuidance } from '../../lib/guidance/readout';
import { activeSession, useNavSession } from '../../store/navigationStore';
import { useFormatter } from '../../store/settingsStore';
import { Instrument } from '../../ui/Instrument';
import { Row } from '../../ui/Layout';
import { useLiveShip } from '../position/useLiveShip';

export function GuidanceTiles(): ReactElement | null {
  const format = useFormatter();
  const session = useNavSession(activeSession);
  const { live, nowMs } = useLiveShip();
  if (!session) return null;
  const guidance = live && readGuidance(session, live.fix);
  const isMob = session.kind === 'mob';
  // A person in the water is looked for in metres.
  const distance =
    isMob && guidance
      ? { value: String(Math.round(guidance.distanceNm * METRES_PER_NM)), unit: 'm' }
      : format.distance(guidance && guidance.distanceNm);
  const tone = isMob ? 'alarm' : 'plain';
  return (
    <Row gap="xs">
      <Instrument testID="nav.distance" label={t('navigation.distance')} reading={distance} tone={tone} />
      <Instrument
        testID="nav.bearing"
        tone={tone}
        label={t('navigation.bearing')}
        reading={format.bearing(guidance && guidance.trueBearingDeg, live?.fix)}
      />
      <Instrument
        testID="nav.eta"
        label={t('navigation.eta')}
        reading={format.clock(guidance && etaMs(nowMs, guidance.distanceNm, live.sogKn), nowMs)}
      />
    </Row>
  );
}
