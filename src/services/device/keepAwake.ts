import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A device may refuse, which stops nothing else. */
export function keepScreenAwake(): () => void {
  const tag = `hold-${holds++}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(console.warn);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(console.warn);
}
