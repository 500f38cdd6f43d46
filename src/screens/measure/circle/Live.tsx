import { useLiveRadiusM } from '@/store/circleDraft';
import type { DraftSlot } from '@/store/drafts';

interface Props {
  slot: DraftSlot;
  write(radiusM: number): string;
}

/** Bare text that follows a drag, inside a `Text`. A frame then renders these strings and none of the views around them. */
export function Live({ slot, write }: Props): string {
  return write(useLiveRadiusM(slot) ?? 0);
}
