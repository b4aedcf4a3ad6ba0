import type { ReactNode } from 'react';

export function ExitsSheet(): ReactNode {
  return null;
}
