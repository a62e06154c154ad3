// Groups of S-57 object classes that the chart's rules treat alike.
const classes = (names: string): ReadonlySet<string> => new Set(names.split(' '));

export const DEPTH_AREAS = classes('DEPARE DRGARE');
export const BEACONS = classes('BCNCAR BCNISD BCNLAT BCNSAW BCNSPP');
export const BUOYS = classes('BOYCAR BOYINB BOYISD BOYLAT BOYSAW BOYSPP');
export const SUBMERGED_DANGERS = classes('WRECKS OBSTRN UWTROC');
export const STRUCTURES = classes(
  'SLCONS PONTON HULKES PYLONS FLODOC DRYDOC DAMCON DYKCON GATCON CAUSWY OFSPLF PILPNT MORFAC FSHFAC OILBAR FNCLNE LOGPON',
);
/** Land, unless a depth area covers the same spot. */
export const INLAND_WATERS = classes('LAKARE RIVERS CANALS DOCARE LOKBSN');
