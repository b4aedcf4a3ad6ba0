import type { ReactNode } from 'react';

export function AwayCard(): ReactNode {
  return null;
}
