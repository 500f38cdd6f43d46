import type JSZip from 'jszip';
import type { Pacer } from '../pacer';

/**
 * Runs a JSZip stream to its end, or until `take` throws. JSZip's own pauses are microtasks on a phone,
 * which would leave the interface frozen.
 */
export function pump(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  pacer: Pacer,
  take: (chunk: Uint8Array) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let resting = false;
    let failed = false;
    const fail = (error: unknown): void => {
      failed = true;
      stream.pause();
      reject(error);
    };
    const onData = (chunk: Uint8Array): void => {
      try {
        if (!failed) take(chunk);
      } catch (error) {
        fail(error);
      }
      if (resting || !pacer.due) return;
      resting = true;
      stream.pause();
      pacer.rest(0).then(() => {
        resting = false;
        if (!failed) stream.resume();
      }, fail);
    };
    stream.on('data', onData).on('error', fail).on('end', resolve).resume();
  });
}
