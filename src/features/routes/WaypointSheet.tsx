import { useState, type ReactElement } from 'react';

import { t } from '../../i18n/text';
import { parsePosition } from '../../lib/geo/parsePosition';
import { changeWaypoint, removeWaypoint } from '../../lib/routes/editWaypoints';
import type { Waypoint } from '../../lib/routes/route';
import { editDraftWaypoints } from '../../store/draftStore';
import { waypointName } from '../../store/navigationStore';
import { usePlaces } from '../../store/placeStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { closeSheet, openSheet } from '../../ui/sheets';
import { useLiveShip } from '../position/useLiveShip';

function finish(edit: (waypoints: Waypoint[]) => Waypoint[]): void {
  editDraftWaypoints(edit);
  closeSheet();
}

const append = ({ name, lat, lon }: Waypoint): void => finish((waypoints) => [...waypoints, { name, lat, lon }]);

type FormProps = { waypoint?: Waypoint; action: string; onDone: (waypoint: Waypoint) => void };

function WaypointForm({ waypoint, action, onDone }: FormProps): ReactElement {
  const format = useFormatter();
  const [name, setName] = useState(waypoint?.name ?? '');
  const [typed, setTyped] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  // The shown position is rounded, so a rename must not read it back.
  const parsed = waypoint && typed === null ? { position: waypoint } : parsePosition(typed ?? '');

  function submit(): void {
    if ('position' in parsed) onDone({ ...parsed.position, name: name.trim() });
    else setTried(true);
  }

  return (
    <>
      <Field label={t('routes.name')} testID="waypoint.name" value={name} onChangeText={setName} />
      <Field
        label={t('typedPosition.label')}
        testID="waypoint.position"
        value={typed ?? (waypoint ? format.position(waypoint) : '')}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoCorrect={false}
        hint={typed !== null && 'position' in parsed ? format.position(parsed.position) : t('typedPosition.hint')}
        error={tried && 'problem' in parsed ? t(`typedPosition.${parsed.problem}`) : null}
      />
      <Button label={action} testID="waypoint.save" onPress={submit} />
    </>
  );
}

function KnownPositions(): ReactElement {
  const format = useFormatter();
  const { live } = useLiveShip();
  const places = usePlaces((state) => state.places);
  return (
    <>
      {live && (
        <ListRow
          icon="my-location"
          title={t('routes.fromBoat')}
          testID="waypoint.boat"
          trailing={null}
          onPress={() => append({ ...live.fix, name: '' })}
        />
      )}
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon="place"
          title={place.name}
          summary={format.position(place)}
          testID="waypoint.place"
          trailing={null}
          onPress={() => append(place)}
        />
      ))}
    </>
  );
}

export function openNewWaypointSheet(): void {
  const content = (
    <>
      <WaypointForm action={t('routes.addWaypoint')} onDone={append} />
      <KnownPositions />
    </>
  );
  openSheet({ title: t('routes.addWaypoint'), testID: 'newWaypoint', content });
}

export function openWaypointSheet(waypoints: Waypoint[], index: number): void {
  const waypoint = waypoints[index];
  const content = (
    <>
      <WaypointForm
        waypoint={waypoint}
        action={t('common.save')}
        onDone={(changed) => finish((all) => changeWaypoint(all, index, changed))}
      />
      {index < waypoints.length - 1 && (
        <Button
          look="outlined"
          icon="loop"
          label={t('routes.returnHere')}
          testID="waypoint.return"
          onPress={() => append(waypoint)}
        />
      )}
      <Button
        look="outlined"
        icon="delete"
        label={t('common.delete')}
        testID="waypoint.delete"
        onPress={() => finish((all) => removeWaypoint(all, index))}
      />
    </>
  );
  openSheet({ title: waypointName(waypoints, index), testID: 'waypoint', content });
}
