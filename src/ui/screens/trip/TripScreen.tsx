import type { ReactNode } from 'react';

export function TripScreen(): ReactNode {
  return null;
}
