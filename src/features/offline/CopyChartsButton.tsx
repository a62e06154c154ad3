import { useEffect, useState, type ReactElement } from 'react';

import { t } from '../../i18n/text';
import { messageOf } from '../../lib/basics/inputError';
import type { Catalog } from '../../lib/chart/format';
import { copyAllCharts, readHostCatalog, useRegions } from '../../store/regionStore';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { showOnChart } from '../map/mainMap';

export function CopyChartsButton({ onCopied }: { onCopied?: () => void }): ReactElement {
  const progress = useRegions((state) => state.progress);
  const [catalog, setCatalog] = useState<Catalog | null | 'asking'>('asking');
  useEffect(() => {
    if (catalog === 'asking') void readHostCatalog().then(setCatalog);
  }, [catalog]);
  async function copy(): Promise<void> {
    try {
      showOnChart((await copyAllCharts()).home, 12);
      onCopied?.();
    } catch (error) {
      showToast({ isError: true, message: t('offline.failed', { cause: messageOf(error) }) });
    }
  }
  if (catalog === 'asking' || catalog === null) {
    return (
      <Button
        look="outlined"
        icon="refresh"
        label={t(catalog ? 'offline.asking' : 'offline.noHost')}
        busy={catalog !== null}
        testID="offline.askAgain"
        onPress={() => setCatalog('asking')}
      />
    );
  }
  const label =
    progress === null ? t('offline.copyAll') : t('offline.copying', { percent: Math.round(progress * 100) });
  return (
    <>
      {catalog.sources.map(({ id, notice }) => (
        <Text key={id} kind="caption" colour="quietText">
          {notice}
        </Text>
      ))}
      <Button
        icon="download"
        label={label}
        busy={progress !== null}
        testID="offline.copyAll"
        onPress={() => void copy()}
      />
    </>
  );
}
