import type { Mode } from '@/core/modes/modes';

/** Where a measurement in progress is kept: under its mode, or under the saved field that it edits. */
export type DraftSlot = Mode | `edit:${string}`;

const keepers: ((slot: DraftSlot) => void)[] = [];

/** Each store of drafts says here how it forgets one. */
export function onDiscardDraft(forget: (slot: DraftSlot) => void): void {
  keepers.push(forget);
}

/** Forgets a draft and its undo history, once it is saved or given up. */
export function discardDraft(slot: DraftSlot): void {
  for (const forget of keepers) forget(slot);
}
