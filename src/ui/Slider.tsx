import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/theme';

type Props = {
  label: string;
  testID: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
};

export function Slider({ label, testID, value, min, max, step, onChange }: Props): ReactElement {
  const { colours, touchDp } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      testID={testID}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={colours.accent}
      maximumTrackTintColor={colours.quietText}
      thumbTintColor={colours.accent}
      style={{ height: touchDp, flexGrow: 1 }}
    />
  );
}
