import type { ReactNode } from 'react';

import { RANGES, type Range } from '@/lib/review/ranges';
import { SegmentBar } from '@/ui/shared/components/SegmentBar';

interface Props {
  chosen: Range;
  onChoose(range: Range): void;
}

export function RangeBar(props: Props): ReactNode {
  const options = RANGES.map((key) => ({ key, text: key, testID: `range-${key}` }));
  return <SegmentBar label="Time range" options={options} {...props} />;
}
