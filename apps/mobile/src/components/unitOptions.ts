/** The options of a SegmentedControl that chooses `Units`. */
export const UNIT_OPTIONS = [
  { value: 'mm', label: 'mm' },
  { value: 'in', label: 'in' },
] as const;
