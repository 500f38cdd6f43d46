import type { WidgetContent } from './content';

// A browser has no home screen. Each phone has its own twin, so that its library is bundled for it alone.

/** Call once, from the app's entry file. */
export const registerWidget: () => void = () => {};

export const showOnWidget: (content: WidgetContent) => Promise<void> = async () => {};
