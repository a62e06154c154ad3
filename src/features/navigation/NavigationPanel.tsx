import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { etaMs, isMovingAway } from '../../lib/guidance/eta';
import { readGuidance } from '../../lib/guidance/readout';
import { skipWaypoint, stopNavigation, useNavSession, waypointName } from '../../store/navigationStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { Badge } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { DockPanel } from '../chart/DockPanel';
import { useLiveShip } from '../position/useLiveShip';

export function NavigationPanel(): ReactElement | null {
  const format = useFormatter();
  const session = useNavSession((state) => state.session);
  const { live, nowMs } = useLiveShip();
  if (!session || session.state === 'stopped' || session.kind === 'mob') return null;
  const { waypoints, activeIndex, state } = session;
  const name = waypointName(waypoints, activeIndex);
  const guidance = live && readGuidance(session, live.fix);
  const steer =
    guidance && Math.abs(guidance.offTrackNm) >= 0.005
      ? t(guidance.offTrackNm > 0 ? 'navigation.steerLeft' : 'navigation.steerRight')
      : '';
  return (
    <DockPanel testID={`nav.panel.${state}`}>
      <Row>
        <Column gap="xs" grow>
          <Text kind="strong" testID="nav.leg">
            {state === 'arrived'
              ? t('navigation.arrived', { name })
              : t('navigation.leg', { name, number: activeIndex + 1, count: waypoints.length })}
          </Text>
          {state === 'active' && (
            <Text kind="caption" colour="quietText" testID="nav.xte">
              {`${t('navigation.xte')} ${format.distance(guidance && Math.abs(guidance.offTrackNm)).text} ${steer}`}
            </Text>
          )}
        </Column>
        {activeIndex < waypoints.length - 1 && (
          <Button look="outlined" label={t('navigation.skip')} testID="nav.skip" onPress={() => void skipWaypoint()} />
        )}
        <Button
          look="outlined"
          label={t(state === 'arrived' ? 'common.close' : 'navigation.stop')}
          testID="nav.stop"
          onPress={() => void stopNavigation()}
        />
      </Row>
      {state === 'active' && guidance && isMovingAway(live.cogDeg, guidance.trueBearingDeg) && (
        <Badge tone="caution" icon="u-turn-left" label={t('navigation.movingAway')} testID="nav.movingAway" />
      )}
      {activeIndex < waypoints.length - 1 && (
        <Text kind="caption" testID="nav.destination">
          {t('navigation.destination', {
            distance: format.distance(guidance && guidance.routeLeftNm).text,
            eta: format.clock(guidance && etaMs(nowMs, guidance.routeLeftNm, live.sogKn), nowMs).text,
          })}
        </Text>
      )}
    </DockPanel>
  );
}
