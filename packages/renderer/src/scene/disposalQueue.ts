export interface SkiaObject {
  dispose(): void;
}

/** Holds Skia objects until no frame that references them can be drawn again. */
export class DisposalQueue {
  private entries: { object: SkiaObject; lastRevision: number }[] = [];

  /** `lastRevision` is the newest frame that references `object`. */
  add(object: SkiaObject, lastRevision: number): void {
    this.entries.push({ object, lastRevision });
  }

  disposeBefore(revision: number): void {
    for (const { object, lastRevision } of this.entries) {
      if (lastRevision < revision) object.dispose();
    }
    this.entries = this.entries.filter(({ lastRevision }) => lastRevision >= revision);
  }
}
