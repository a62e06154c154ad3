import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import type { ChartLayers } from '../../map/chartStyle';
import { useChartView } from '../../store/chartViewStore';
import { Pill } from '../../ui/Chip';
import { SwitchRow } from '../../ui/ListRow';
import { openSheet } from '../../ui/sheets';
import { Slot } from '../slots/Slot';

const LAYERS = ['soundings', 'contours', 'navAids', 'lightSectors'] as const satisfies (keyof ChartLayers)[];

function LayerSwitches(): ReactElement {
  const layers = useChartView((state) => state.layers);
  return (
    <>
      {LAYERS.map((layer) => (
        <SwitchRow
          key={layer}
          title={t(`layers.${layer}`)}
          testID={`layers.${layer}`}
          value={layers[layer]}
          onChange={(shown) => void useChartView.save({ layers: { ...layers, [layer]: shown } })}
        />
      ))}
      <Slot slot="layerRows" />
    </>
  );
}

/** It counts the hidden layers, so that a bare chart is not taken for clear water. */
export function LayersPill(): ReactElement {
  const count = useChartView(({ layers }) => LAYERS.filter((layer) => !layers[layer]).length);
  return (
    <Pill
      icon="layers"
      tone={count > 0 ? 'caution' : 'plain'}
      label={count > 0 ? t('layers.someHidden', { count }) : t('layers.title')}
      testID="chart.layers"
      onPress={() => openSheet({ title: t('layers.title'), testID: 'layers', content: <LayerSwitches /> })}
    />
  );
}
