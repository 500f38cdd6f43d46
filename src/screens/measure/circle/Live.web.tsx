import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { liveRadiusM, useCircleHistory, watchDrag } from '@/store/circleDraft';
import type { LiveInputProps, LiveProps } from './Live';

// A browser has one thread for both React and the drag, so these write to the page without a render.

function useLiveText({ slot, write }: LiveProps, show: (text: string) => void): void {
  useCircleHistory(slot);
  useLayoutEffect(() => {
    const update = (): void => show(write(liveRadiusM(slot)));
    update();
    return watchDrag(update);
  });
}

export function Live(props: LiveProps): ReactNode {
  const span = useRef<HTMLSpanElement>(null);
  useLiveText(props, (text) => {
    const node = span.current?.firstChild ?? span.current?.appendChild(new Text());
    if (node && node.nodeValue !== text) node.nodeValue = text;
  });
  return <span ref={span} />;
}

export function LiveInput({ slot, write, ...input }: LiveInputProps): ReactNode {
  useLiveText({ slot, write }, (text) => {
    const element = input.ref.current as unknown as HTMLInputElement | null;
    if (element && element.value !== text) element.value = text;
  });
  return <TextInput {...input} value={write(liveRadiusM(slot))} />;
}
