import type { ReactNode, RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLiveRadiusM } from '@/store/circleDraft';
import type { DraftSlot } from '@/store/drafts';

export interface LiveProps {
  slot: DraftSlot;
  /** The radius is 0 where there is no circle. */
  write(radiusM: number): string;
}

export type LiveInputProps = LiveProps & TextInputProps & { ref: RefObject<TextInput | null> };

/** Bare text that follows a drag, inside a `Text`, so that a drag renders none of the views around it. */
export function Live({ slot, write }: LiveProps): ReactNode {
  return write(useLiveRadiusM(slot));
}

export function LiveInput({ slot, write, ...input }: LiveInputProps): ReactNode {
  return <TextInput {...input} value={write(useLiveRadiusM(slot))} />;
}
