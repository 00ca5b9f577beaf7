import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { UnitPref } from '../../domain/records';
import { useSetUnitPrefMutation, useUnitPrefQuery } from '../../hooks/useUnitPref';

const OPTIONS: { value: UnitPref; label: string }[] = [
  { value: 'original', label: 'As written' },
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
];

export function UnitsControl(): ReactElement {
  const unitPref = useUnitPrefQuery().data ?? 'original';
  const setUnitPref = useSetUnitPrefMutation();
  return (
    <SegmentedControl
      label="Units"
      options={OPTIONS}
      value={unitPref}
      onChange={setUnitPref.mutate}
    />
  );
}
