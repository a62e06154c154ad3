import { useState, type ReactElement, type ReactNode } from 'react';

import { CopyChartsButton } from '../features/offline/CopyChartsButton';
import { beginPractice } from '../features/practice/Practice';
import { t } from '../i18n/text';
import { nowMs } from '../services/clock';
import { reportSaveFailure } from '../store/alertStore';
import { askForLocation } from '../store/gpsStore';
import { useSettings } from '../store/settingsStore';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Card } from '../ui/Layout';
import { Page } from '../ui/Page';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

type Step = { icon: IconName; title: string; body: string; actions: ReactNode };

const finish = (): void => void useSettings.save({ firstRunDone: true });

export function FirstRunScreen(): ReactElement {
  const [index, setIndex] = useState(0);
  const next = (): void => setIndex(index + 1);
  const steps: Step[] = [
    {
      icon: 'health-and-safety',
      title: t('safety.title'),
      body: t('safety.body'),
      actions: (
        <Button
          label={t('safety.accept')}
          testID="firstRun.accept"
          onPress={() => void useSettings.commit({ safetyAcceptedAtMs: nowMs() }).then(next, reportSaveFailure)}
        />
      ),
    },
    {
      icon: 'my-location',
      title: t('firstRun.locationTitle'),
      body: t('firstRun.locationBody'),
      actions: (
        <>
          <Button
            label={t('firstRun.allowLocation')}
            testID="firstRun.allowLocation"
            onPress={() => void askForLocation().then(next, next)}
          />
          <Button look="plain" label={t('firstRun.notNow')} testID="firstRun.skipLocation" onPress={next} />
        </>
      ),
    },
    {
      icon: 'map',
      title: t('firstRun.chartTitle'),
      body: t('firstRun.chartBody'),
      actions: (
        <>
          <CopyChartsButton onCopied={finish} />
          <Button
            look="outlined"
            icon="school"
            label={t('firstRun.practice')}
            testID="firstRun.practice"
            onPress={() => void beginPractice().then(finish)}
          />
          <Button look="plain" label={t('firstRun.openChart')} testID="firstRun.openChart" onPress={finish} />
        </>
      ),
    },
  ];
  const { icon, title, body, actions } = steps[index];
  const progress = t('firstRun.step', { step: index + 1, steps: steps.length });
  return (
    <Page testID="firstRun.screen" title={title} footer={actions}>
      <Text kind="label" colour="quietText">
        {progress}
      </Text>
      <ProgressBar share={(index + 1) / steps.length} label={progress} />
      <Card>
        <Icon name={icon} size={48} colour="accent" />
        <Text>{body}</Text>
      </Card>
    </Page>
  );
}
