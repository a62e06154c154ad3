import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { addDraftWaypoint } from '../../store/draftStore';
import { ListRow } from '../../ui/ListRow';
import { closeSheet } from '../../ui/sheets';
import { goToPoint } from '../navigation/goTo';
import type { SlotProps } from '../slots/Slot';

export function RoutePointActions({ at, name }: SlotProps['pointActions']): ReactElement {
  return (
    <>
      <ListRow
        icon="add-location-alt"
        title={t('routes.addWaypoint')}
        testID="point.addWaypoint"
        trailing={null}
        onPress={() => (closeSheet(), addDraftWaypoint(at, name))}
      />
      <ListRow
        icon="navigation"
        title={t('navigation.here')}
        testID="point.navigate"
        trailing={null}
        onPress={() => void goToPoint(at, name)}
      />
    </>
  );
}
