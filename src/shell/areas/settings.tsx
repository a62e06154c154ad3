import { PlacesOnMap } from '../../features/places/PlacesOnMap';
import { SavePlaceAction } from '../../features/places/SavePlaceAction';
import { MoreRows } from '../../features/settings/MoreRows';
import { PlacesScreen } from '../../screens/places/PlacesScreen';
import { BoatScreen } from '../../screens/settings/BoatScreen';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { DisplayScreen } from '../../screens/settings/DisplayScreen';
import { SafetyNoticeScreen } from '../../screens/settings/SafetyNoticeScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { UnitsScreen } from '../../screens/settings/UnitsScreen';
import { loadPlaces } from '../../store/placeStore';
import type { Area } from '../area';

export const settings: Area = {
  start: loadPlaces,
  pages: {
    Places: { title: 'places.title', component: PlacesScreen },
    Settings: { title: 'settings.title', component: SettingsScreen },
    Display: { title: 'display.title', component: DisplayScreen },
    Units: { title: 'units.title', component: UnitsScreen },
    Boat: { title: 'boat.title', component: BoatScreen },
    SafetyNotice: { title: 'notice.title', component: SafetyNoticeScreen },
    Credits: { title: 'credits.title', component: CreditsScreen },
  },
  slots: { moreRows: MoreRows, chartShapes: PlacesOnMap, pointActions: SavePlaceAction },
};
