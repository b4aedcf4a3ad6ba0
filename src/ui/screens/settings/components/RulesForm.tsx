import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRule } from '@/hooks/useRules';
import type { RuleSwitch } from '@/lib/discipline/ruleFields';
import { RuleRow } from '@/ui/screens/settings/components/RuleRow';
import { AppText } from '@/ui/shared/components/AppText';
import { CheckRow } from '@/ui/shared/components/CheckRow';
import { layout } from '@/ui/shared/styles/layout';

function SwitchRow({ name, label }: { name: RuleSwitch; label: string }): ReactNode {
  const [isOn, save] = useRule(name);
  return (
    <CheckRow
      testID={`rules-${name}`}
      label={label}
      checked={isOn}
      onChange={(on) => void save(on)}
    />
  );
}

export function RulesForm(): ReactNode {
  return (
    <View style={layout.close}>
      <AppText tone="muted">Changes apply as you make them.</AppText>
      <RuleRow name="capCents" label="Cap for each position" />
      <SwitchRow name="lossPauseOn" label="Pause after a loss" />
      <RuleRow name="lossPauseMin" label="Minutes after a loss" />
      <SwitchRow name="rapidOn" label="Pause after rapid buying" />
      <RuleRow name="rapidCount" label="Buys that count as rapid" />
      <RuleRow name="rapidWindowMin" label="Within this many minutes" />
      <RuleRow name="rapidPauseMin" label="Minutes to pause" />
    </View>
  );
}
