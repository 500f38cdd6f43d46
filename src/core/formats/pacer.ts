const SLICE_MS = 50;

export class Cancelled extends Error {}

export interface Watcher {
  /** Called between slices of work with the fraction done. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Breaks long work into slices, between which the interface draws and takes touches. */
export class Pacer {
  private sliceEnd = Date.now() + SLICE_MS;

  constructor(private readonly watcher: Watcher) {}

  get due(): boolean {
    return Date.now() >= this.sliceEnd;
  }

  /** Rejects once the work is cancelled. */
  async rest(fraction: number): Promise<void> {
    this.watcher.onProgress?.(fraction);
    await new Promise((resume) => setTimeout(resume, 0));
    if (this.watcher.signal?.aborted) throw new Cancelled('Cancelled');
    this.sliceEnd = Date.now() + SLICE_MS;
  }
}
