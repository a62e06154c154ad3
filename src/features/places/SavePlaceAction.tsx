import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import type { LatLon } from '../../lib/geo/sphere';
import { reportSaveFailure } from '../../store/alertStore';
import { savePlace, usePlaces } from '../../store/placeStore';
import { ListRow } from '../../ui/ListRow';
import { closeSheet } from '../../ui/sheets';
import { showToast } from '../../ui/Toast';

function unusedName(number = 1): string {
  const name = t('places.defaultName', { number });
  return usePlaces.getState().places.some((place) => place.name === name) ? unusedName(number + 1) : name;
}

async function save({ lat, lon }: LatLon, name: string): Promise<void> {
  closeSheet();
  await savePlace({ name, lat, lon, category: 'other' });
  showToast({ message: t('places.saved', { name }) });
}

export function SavePlaceAction({ at, name }: { at: LatLon; name?: string }): ReactElement {
  return (
    <ListRow
      icon="flag"
      title={t('places.save')}
      testID="point.savePlace"
      trailing={null}
      onPress={() => void save(at, name || unusedName()).catch(reportSaveFailure)}
    />
  );
}
