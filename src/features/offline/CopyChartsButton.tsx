import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { messageOf } from '../../lib/basics/inputError';
import { chartHostUrl, copyAllCharts, useRegions } from '../../store/regionStore';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/Toast';
import { showOnChart } from '../map/mainMap';

export function CopyChartsButton({ onCopied }: { onCopied?: () => void }): ReactElement | null {
  const progress = useRegions((state) => state.progress);
  async function copy(): Promise<void> {
    try {
      showOnChart((await copyAllCharts()).home, 12);
      onCopied?.();
    } catch (error) {
      showToast({ isError: true, message: t('offline.failed', { cause: messageOf(error) }) });
    }
  }
  if (!chartHostUrl()) return null;
  const label =
    progress === null ? t('offline.copyAll') : t('offline.copying', { percent: Math.round(progress * 100) });
  return (
    <Button
      icon="download"
      label={label}
      busy={progress !== null}
      testID="offline.copyAll"
      onPress={() => void copy()}
    />
  );
}
