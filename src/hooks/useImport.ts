import { useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { inPercents } from '@/hooks/useProgressTask';
import { useSimulator } from '@/hooks/useSimulator';
import type { Checked } from '@/lib/transfer/checkFile';

export interface FileChoice {
  /** How far the check of a chosen file has come. Null while none is being checked. */
  percent: number | null;
  checked: Checked | null;
  choose(): void;
  dismiss(): void;
}

/** Not a task, since a browser may never say that its chooser was closed. */
export function useFileChoice(): FileChoice {
  const { importer } = useSimulator();
  const { showBoundary } = useErrorBoundary();
  const [percent, setPercent] = useState<number | null>(null);
  const [checked, setChecked] = useState<Checked | null>(null);
  return {
    percent,
    checked,
    choose() {
      if (percent !== null) return;
      setChecked(null);
      void importer
        .choose(inPercents(setPercent))
        .then(setChecked, showBoundary)
        .finally(() => setPercent(null));
    },
    dismiss: () => setChecked(null),
  };
}
