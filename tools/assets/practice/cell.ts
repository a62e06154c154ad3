import type { Cell } from '../../charts/model';
import { cellFromGeoJson } from '../../charts/sources/geoJson';
import { EXTENT, groundFeatures } from './ground';
import { MARK_FEATURES } from './marks';
import { area } from './sketch';

const source = {
  id: 'practice',
  name: 'Practice chart',
  notice: 'The Tern Islands are invented. They are for practice only.',
  hasDepths: true,
};

export function practiceCell(): Cell {
  return cellFromGeoJson({ name: 'PRACTICE', source, band: 5, issued: '20270101', scale: 30000 }, [
    area('M_COVR', [EXTENT], { CATCOV: 1 }),
    ...groundFeatures(),
    ...MARK_FEATURES,
  ]);
}
