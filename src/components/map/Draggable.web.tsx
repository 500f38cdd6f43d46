import { useRef, type PointerEvent, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import type { DraggableProps } from './Draggable';

const NO_SCROLL = { touchAction: 'none' } as ViewStyle;

/** In a browser, gesture-handler drops each move that crosses the view's edge, so a quick drag would stop short. */
export function Draggable({ onDown, onDrag, onUp, style, ...view }: DraggableProps): ReactNode {
  const pointer = useRef<number | null>(null);
  const listeners: object = {
    onPointerDown(event: PointerEvent) {
      if (pointer.current !== null || event.button !== 0) return;
      pointer.current = event.pointerId;
      event.currentTarget.setPointerCapture(event.pointerId);
      onDown({ x: event.clientX, y: event.clientY });
    },
    onPointerMove(event: PointerEvent) {
      if (event.pointerId === pointer.current) onDrag({ x: event.clientX, y: event.clientY });
    },
    onPointerUp: end,
    onPointerCancel: end,
  };
  function end(event: PointerEvent): void {
    if (event.pointerId !== pointer.current) return;
    pointer.current = null;
    onUp();
  }
  return <Animated.View {...view} {...listeners} style={[style, NO_SCROLL]} />;
}
