export interface WriteOptions {
  /** Moves the center of the stitch bounds to the origin, the hoop's center. Default: true. */
  isCentered?: boolean;
  /** Version 1, the default, suits every Brother machine; 6 keeps exact colors and thread names. */
  pesVersion?: 1 | 6;
  /** The name in the header when the pattern has none that the format can store. */
  defaultName?: string;
  /** The date in the header of a format that has one. Default: now. */
  createdAt?: Date;
}
