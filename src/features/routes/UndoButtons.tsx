import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { redoDraft, undoDraft, useDraftEdits } from '../../store/draftStore';
import { IconButton } from '../../ui/IconButton';

export function UndoButtons({ testID }: { testID: string }): ReactElement {
  const canUndo = useDraftEdits((state) => state.past.length > 0);
  const canRedo = useDraftEdits((state) => state.future.length > 0);
  return (
    <>
      <IconButton
        icon="undo"
        tone="plain"
        label={t('common.undo')}
        testID={`${testID}.undo`}
        disabled={!canUndo}
        onPress={undoDraft}
      />
      <IconButton
        icon="redo"
        tone="plain"
        label={t('routes.redo')}
        testID={`${testID}.redo`}
        disabled={!canRedo}
        onPress={redoDraft}
      />
    </>
  );
}
