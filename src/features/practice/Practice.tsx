import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { isRealMobRunning } from '../../store/mobStore';
import { activeSession, useNavSession } from '../../store/navigationStore';
import { usePosition } from '../../store/positionStore';
import { endPractice, startPractice, usePractice, type PracticeRoute } from '../../store/practiceStore';
import { useFormatter } from '../../store/settingsStore';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { closeSheet, openSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { showBoatOnChart } from '../map/mainMap';

const SPEEDS_KN = [4, 6, 12];
const TIME_FACTORS = [1, 10, 30, 60];

export async function beginPractice(route: PracticeRoute | null = null): Promise<void> {
  closeSheet();
  if (isRealMobRunning()) return showToast({ isError: true, message: t('practice.refused') });
  await startPractice(route);
  showBoatOnChart();
}

function PracticeOptions(): ReactElement {
  const format = useFormatter();
  const speedKn = usePractice((state) => state.speedKn);
  const timeFactor = usePractice((state) => state.timeFactor);
  const session = useNavSession(activeSession);
  return (
    <>
      <Choice
        label={t('practice.speed')}
        testID="practice.speed"
        value={speedKn}
        options={SPEEDS_KN.map((value) => ({ value, label: format.speed(value).text }))}
        onChange={(value) => void usePractice.save({ speedKn: value })}
      />
      <Choice
        label={t('practice.timeFactor')}
        testID="practice.timeFactor"
        value={timeFactor}
        options={TIME_FACTORS.map((value) => ({ value, label: `×${value}` }))}
        onChange={(value) => void usePractice.save({ timeFactor: value })}
      />
      {session && <Text colour="quietText">{t('practice.replacesNavigation')}</Text>}
      {session?.kind === 'route' && (
        <Button
          look="outlined"
          label={t('practice.sailActive', { name: session.name })}
          testID="practice.sailActive"
          onPress={() => void beginPractice(session)}
        />
      )}
      <Button label={t('practice.sailPassage')} testID="practice.sailPassage" onPress={() => void beginPractice()} />
    </>
  );
}

export function PracticeRow(): ReactElement {
  const open = (): void => openSheet({ title: t('practice.title'), testID: 'practice', content: <PracticeOptions /> });
  return (
    <ListRow
      icon="school"
      title={t('practice.title')}
      summary={t('practice.summary')}
      testID="more.practice"
      onPress={open}
    />
  );
}

export function PracticeBanner(): ReactElement | null {
  const simulating = usePosition((state) => state.simulating);
  const factor = usePractice((state) => state.timeFactor);
  if (!simulating) return null;
  return (
    <Banner
      testID="practice.banner"
      tone="caution"
      icon="school"
      message={t('practice.banner', { factor })}
      action={{ label: t('practice.end'), run: () => void endPractice() }}
    />
  );
}
