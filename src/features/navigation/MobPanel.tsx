import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { useMob } from '../../store/mobStore';
import { activeSession, resumeInterrupted, stopNavigation, useNavSession } from '../../store/navigationStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { confirm } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useNow } from '../../ui/useNow';
import { DockPanel } from '../chart/DockPanel';

/** Nothing ends a search without asking. */
export async function mayLeaveMob(): Promise<boolean> {
  if (activeSession()?.kind !== 'mob') return true;
  return confirm({ title: t('mob.endTitle'), body: t('mob.endBody'), action: t('mob.end'), destructive: true });
}

const leaveBy = (leave: () => Promise<void>) => (): void =>
  void mayLeaveMob().then((may) => (may ? leave() : undefined));

export function MobPanel(): ReactElement | null {
  const format = useFormatter();
  const session = useNavSession(activeSession);
  const canResume = useNavSession((state) => state.interrupted !== null);
  const tappedAtMs = useMob((state) => state.tappedAtMs);
  const caveat = useMob((state) => state.caveat);
  const nowMs = useNow();
  if (session?.kind !== 'mob') return null;
  return (
    <DockPanel testID="mob.panel">
      <Text kind="sheetTitle" colour="alarm" testID="nav.leg">
        {t('mob.elapsed', { name: session.name, elapsed: format.duration(nowMs - tappedAtMs) })}
      </Text>
      {!!caveat && <Text colour="caution">{caveat}</Text>}
      <Row>
        {canResume && (
          <Button
            grow
            look="outlined"
            label={t('mob.resume')}
            testID="mob.resume"
            onPress={leaveBy(resumeInterrupted)}
          />
        )}
        <Button grow look="outlined" label={t('mob.end')} testID="mob.end" onPress={leaveBy(stopNavigation)} />
      </Row>
    </DockPanel>
  );
}
