import type { Ref } from 'react';

/** An upright JPEG in the cache, or a data URI in a browser. The size is in pixels. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface Shutter {
  take(): Promise<Picture>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  /** Before this, a picture cannot be taken. */
  onReady(): void;
  onFail(cause: string): void;
}
