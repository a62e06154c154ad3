import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { usePosition } from '../../store/positionStore';
import { endPractice, startPracticePassage, usePractice } from '../../store/practiceStore';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { showBoatOnChart } from '../map/mainMap';

export async function beginPractice(): Promise<void> {
  await startPracticePassage();
  showBoatOnChart();
}

export function PracticeRow(): ReactElement {
  return (
    <ListRow
      icon="school"
      title={t('practice.title')}
      summary={t('practice.summary')}
      testID="more.practice"
      onPress={() => void beginPractice()}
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
