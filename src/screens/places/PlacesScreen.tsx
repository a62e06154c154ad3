import type { ReactElement } from 'react';

import { openPlace } from '../../features/places/placeSheet';
import { openTab } from '../../features/routing/pages';
import { t } from '../../i18n/text';
import { usePlaces } from '../../store/placeStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';

export function PlacesScreen(): ReactElement {
  const format = useFormatter();
  const places = usePlaces((state) => state.places);
  return (
    <Page testID="places.screen">
      {places.length === 0 && (
        <EmptyState icon="flag" title={t('places.emptyTitle')} body={t('places.emptyBody')}>
          <Button label={t('places.openChart')} testID="places.openChart" onPress={() => openTab('Chart')} />
        </EmptyState>
      )}
      <Column>
        {places.map((place) => (
          <ListRow
            key={place.id}
            testID="places.row"
            icon={place.category === 'mob' ? 'support' : 'flag'}
            title={place.name}
            summary={`${format.position(place)}\n${format.date(place.createdAtMs)}`}
            onPress={() => openPlace(place)}
          />
        ))}
      </Column>
    </Page>
  );
}
