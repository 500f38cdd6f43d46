import { reloadAppAsync } from 'expo';

/** A phone runs one copy of the app. */
export async function isOpenElsewhere(): Promise<boolean> {
  return false;
}

export function restartApp(): void {
  void reloadAppAsync();
}
