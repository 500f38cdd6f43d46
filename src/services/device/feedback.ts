import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tickHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}
