import type { Page } from '@playwright/test';
import { byId } from './app';

export async function openTool(page: Page, route: string) {
  await byId(page, 'tab-tools').click();
  await byId(page, `tool-${route}`).click();
}

/** The stored photos' names. */
export const photoFiles = (page: Page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
    return Array.fromAsync(folder.keys());
  });
