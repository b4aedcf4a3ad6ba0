import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { ExitsForm } from '@/hooks/useExitsForm';
import type { ExitKind } from '@/lib/exits/levels';
import type { LevelUnit } from '@/lib/forms/exitsForm';
import { Presets, type Preset } from '@/ui/modals/shared/Presets';
import { Field } from '@/ui/shared/components/Field';

const presetsOf = (kind: ExitKind, sign: string, percents: number[]): Preset<string>[] =>
  percents.map((percent) => ({
    id: `exit-${kind}-${percent}`,
    text: `${sign}${percent}%`,
    value: `${percent}%`,
  }));

const PRESETS = {
  stop: presetsOf('stop', '-', [10, 20, 30, 50]),
  target: presetsOf('target', '+', [25, 50, 100, 200]),
};
const LABELS = {
  stop: { percent: 'Stop, % below the quote', price: 'Stop price in USD' },
  target: { percent: 'Target, % above the quote', price: 'Target price in USD' },
};

interface Props {
  form: ExitsForm;
  kind: ExitKind;
  unit: LevelUnit;
  /** The position's own level, which shows until the field is edited. */
  heldText: string;
  aside: string | undefined;
  problem: string | undefined;
  isLocked: boolean;
}

export function LevelInput(props: Props): ReactNode {
  const { form, kind, unit, heldText, aside, problem, isLocked } = props;
  const { ref, value, onChange } = useController({ control: form.control, name: kind }).field;
  const text = value ?? heldText;
  return (
    <>
      <Field
        ref={ref}
        testID={`exit-${kind}`}
        label={LABELS[kind][unit]}
        aside={aside}
        placeholder="None"
        inputMode="decimal"
        readOnly={isLocked}
        value={text}
        onChangeText={onChange}
        error={problem}
      />
      <Presets
        label={`Common ${kind}s`}
        presets={PRESETS[kind]}
        chosen={unit === 'percent' && !text.endsWith('%') ? `${text}%` : text}
        isLocked={isLocked}
        onChoose={onChange}
      />
    </>
  );
}
