import { inTransaction } from '@/db/connection';
import { deleteAllRows } from '@/db/rows';
import { dismissAlerts } from './alerts/scheduler';
import { syncAlerts } from './alerts/sync';
import { sweepPhotoFiles } from './photos/album';

/** Every row, stored settings and drafts among them, every photo file and every alert. */
export async function eraseRecords(): Promise<void> {
  await inTransaction(deleteAllRows);
  await Promise.all([sweepPhotoFiles(), syncAlerts(), dismissAlerts()]);
}
