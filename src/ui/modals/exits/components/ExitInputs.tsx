import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExitFields, type ExitsForm } from '@/hooks/useExitsForm';
import { useTotals } from '@/hooks/useHolding';
import type { ExitKind } from '@/lib/exits/levels';
import { EXIT_KINDS, exitPlan, levelInput, levelOf, type LevelUnit } from '@/lib/forms/exitsForm';
import { priceText, signedUsdText } from '@/lib/money/display';
import { equityShareText } from '@/lib/trading/marks';
import { portionOf, sellFill, type PositionSize } from '@/lib/trading/pricing';
import type { ExitLevels } from '@/types/records';
import { LevelInput } from '@/ui/modals/exits/components/LevelInput';
import { Presets } from '@/ui/modals/shared/Presets';
import { AppText } from '@/ui/shared/components/AppText';
import { toneOf } from '@/ui/shared/styles/palette';

const UNITS = [
  { id: 'exit-unit-percent', text: 'Percent', value: 'percent' },
  { id: 'exit-unit-price', text: 'Price', value: 'price' },
] as const;
const SHARES = ([25, 50, 100] as const).map((value) => ({
  id: `exit-share-${value}`,
  text: `Sell ${value}%`,
  value,
}));

export interface ExitInputsProps {
  form: ExitsForm;
  /** The exits that the position has now. */
  held: ExitLevels | null;
  /** The position that they will act on, once that is known. */
  size: PositionSize | null;
  priceUsd: string | null;
  isLocked: boolean;
}

/** A stop and a target, each with what it would realize at its level. */
export function ExitInputs({ form, held, size, priceUsd, isLocked }: ExitInputsProps): ReactNode {
  const fields = useExitFields(form);
  const totals = useTotals();
  const { levels, problems } = exitPlan(fields, held, priceUsd);
  const soundLevel = (kind: ExitKind): string | null =>
    problems[kind] ? null : levelOf(levels, kind);

  function chooseUnit(unit: LevelUnit): void {
    if (unit === fields.unit) return;
    for (const kind of EXIT_KINDS) {
      const level = fields[kind] === null ? null : soundLevel(kind);
      if (level) form.setValue(kind, levelInput(level, unit, priceUsd));
    }
    form.setValue('unit', unit);
  }

  function input(kind: ExitKind): ReactNode {
    const level = soundLevel(kind);
    return (
      <LevelInput
        form={form}
        kind={kind}
        unit={fields.unit}
        heldText={levelInput(levelOf(held, kind), fields.unit, priceUsd)}
        aside={level === null ? undefined : `At ${priceText(level)}`}
        problem={problems[kind]}
        isLocked={isLocked}
      />
    );
  }

  function result(kind: ExitKind, percent: number): ReactNode {
    const level = soundLevel(kind);
    const fill = size && level && sellFill(size, portionOf(size.qty, percent), level);
    if (!fill) return null;
    const { realizedPnlCents: cents } = fill;
    return (
      <AppText testID={`exit-${kind}-result`} variant="value" tone={toneOf(cents)}>
        {`Realizes ${signedUsdText(cents)}, ${equityShareText(cents, totals)} of equity`}
      </AppText>
    );
  }

  return (
    <>
      <Presets
        label="Type levels as"
        presets={UNITS}
        chosen={fields.unit}
        isLocked={isLocked}
        onChoose={chooseUnit}
      />
      {input('stop')}
      <View>
        {result('stop', 100)}
        <AppText variant="caption" tone="muted">
          A stop sells everything. A gap in the price can fill it far lower, even near zero.
        </AppText>
      </View>
      {input('target')}
      {soundLevel('target') !== null && (
        <Presets
          label="How much the target sells"
          presets={SHARES}
          chosen={levels.targetPercent}
          isLocked={isLocked}
          onChoose={(share) => form.setValue('targetPercent', share)}
        />
      )}
      {result('target', levels.targetPercent ?? 100)}
    </>
  );
}
