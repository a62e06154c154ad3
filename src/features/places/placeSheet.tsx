import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import type { Place } from '../../lib/places/place';
import { reportSaveFailure } from '../../store/alertStore';
import { deletePlace } from '../../store/placeStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { closeSheet, confirm, openSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { showOnChart } from '../map/mainMap';
import { goToPoint } from '../navigation/goTo';
import { Slot } from '../slots/Slot';

async function askToDelete({ id, name }: Place): Promise<void> {
  const question = { title: t('places.deleteTitle', { name }), body: t('places.deleteBody') };
  if (!(await confirm({ ...question, action: t('common.delete'), destructive: true }))) return;
  closeSheet();
  await deletePlace(id);
}

function PlaceActions({ place }: { place: Place }): ReactElement {
  const format = useFormatter();
  const at = { lat: place.lat, lon: place.lon };
  return (
    <>
      <Text selectable>{format.position(at)}</Text>
      <Button
        icon="navigation"
        label={t('places.navigate')}
        testID="place.navigate"
        onPress={() => void goToPoint(at, place.name).catch(reportSaveFailure)}
      />
      <Button
        look="outlined"
        icon="map"
        label={t('places.show')}
        testID="place.show"
        onPress={() => (closeSheet(), showOnChart(at))}
      />
      <Slot slot="placeActions" place={place} />
      <Button
        look="plain"
        icon="delete-outline"
        label={t('common.delete')}
        testID="place.delete"
        onPress={() => void askToDelete(place).catch(reportSaveFailure)}
      />
    </>
  );
}

export function openPlace(place: Place): void {
  openSheet({ title: place.name, testID: 'place', content: <PlaceActions place={place} /> });
}
