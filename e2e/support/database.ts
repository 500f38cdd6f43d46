import type { Page } from '@playwright/test';

interface Exposed {
  runSql(source: string): Promise<void>;
  /** On the page's clock. */
  databaseOpenedAt: number;
}

export type WindowWithDatabase = Window & typeof globalThis & Exposed;

/** Listens in on expo-sqlite's messages to its worker, from the next page load, so that `runSql` can send its own. */
export async function exposeDatabase(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const exposed = window as WindowWithDatabase;
    const post = Worker.prototype.postMessage as (this: Worker, message: unknown) => void;
    Worker.prototype.postMessage = function (
      this: Worker,
      message: { type: string; data: { nativeDatabaseId: number } },
    ) {
      post.call(this, message);
      if (message.type !== 'exec' || exposed.databaseOpenedAt) return;
      exposed.databaseOpenedAt = performance.now();
      exposed.runSql = (source) =>
        new Promise((resolve, reject) => {
          const id = Math.random();
          this.addEventListener(
            'message',
            ({ data }) => data.id === id && (data.error ? reject(data.error) : resolve()),
          );
          post.call(this, { type: 'exec', id, data: { nativeDatabaseId: message.data.nativeDatabaseId, source } });
        });
    };
  });
}

/** For what the interface cannot make: a fault, a past date, years of records. */
export function runSql(page: Page, sql: string): Promise<void> {
  return page.evaluate((source) => (window as WindowWithDatabase).runSql(source), sql);
}
