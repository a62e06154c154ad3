import { useState, type ReactElement } from 'react';

import { Slot } from '../../features/slots/Slot';
import { t } from '../../i18n/text';
import {
  lengthText,
  lengthUnitFor,
  readBoatLength,
  type BoatLength,
  type LengthUnit,
} from '../../lib/boat/boatLengths';
import { BOAT_LIMITS_M } from '../../lib/boat/boatProfile';
import { useBoat } from '../../store/boatStore';
import { useUnits } from '../../store/settingsStore';
import { Field } from '../../ui/Field';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';

function LengthField({ field, unit }: { field: BoatLength; unit: LengthUnit }): ReactElement {
  const [beforeEditM, setBeforeEditM] = useState(() => useBoat.getState()[field]);
  const [text, setText] = useState(lengthText(beforeEditM, unit));
  const most = Math.floor(Number(lengthText(BOAT_LIMITS_M[field], unit)));

  function change(typed: string): void {
    setText(typed);
    // A refused "30" must not leave its "3" behind as the draft.
    void useBoat.save(readBoatLength(field, typed, unit) ?? { [field]: beforeEditM });
  }

  return (
    <Field
      label={t(`boat.labels.${field}`, { unit })}
      hint={t(`boat.hints.${field}`)}
      error={readBoatLength(field, text, unit) ? null : t(`boat.errors.${field}`, { most, unit })}
      testID={`boat.${field}`}
      inputMode="decimal"
      value={text}
      onChangeText={change}
      onBlur={() => setBeforeEditM(useBoat.getState()[field])}
    />
  );
}

export function BoatScreen(): ReactElement {
  const unit = useUnits(({ depth }) => lengthUnitFor(depth));
  return (
    <Page key={unit} testID="boat.screen">
      <LengthField field="draftM" unit={unit} />
      <LengthField field="marginM" unit={unit} />
      <LengthField field="airDraftM" unit={unit} />
      <Slot slot="boatFields" />
      <Text kind="caption" colour="quietText">
        {t('boat.savedAsTyped')}
      </Text>
    </Page>
  );
}
