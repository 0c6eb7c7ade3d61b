import { useState } from 'react';

import { findPeakIndex } from '../../domain/statistics/rangeStatistics';
import type { Bucket } from '../../domain/statistics/series';

/** Returns the selected index and its setter. In new `buckets`, the largest is selected. */
export function useBucketSelection(buckets: readonly Bucket[]): [number, (index: number) => void] {
  const [tappedBucket, setTappedBucket] = useState<Bucket>();
  const tappedIndex = buckets.findIndex((bucket) => bucket === tappedBucket);
  return [
    tappedIndex >= 0 ? tappedIndex : findPeakIndex(buckets.map(({ seconds }) => seconds)),
    (index) => setTappedBucket(buckets[index]),
  ];
}
