import type { Page } from '@playwright/test';

/**
 * Reads the footer of a stored photo from its pixels. Each line of light ink is compared with each candidate,
 * drawn in the app's font, and the most alike is returned for it with its likeness from 0 to 1.
 */
export function readStamp(page: Page, file: string, candidates: string[]) {
  return page.evaluate(
    async ([file, candidates]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
      const photo = await createImageBitmap(await (await folder.getFileHandle(file)).getFile());

      const paint = (width, height, draw) => {
        const pen = new OffscreenCanvas(width, height).getContext('2d');
        draw(pen);
        const { data } = pen.getImageData(0, 0, width, height);
        // Text is white. The test camera's picture is green, and has no red or blue.
        const isInk = (x, y) => Math.min(data[4 * (y * width + x)], data[4 * (y * width + x) + 2]) > 140;
        return { width, height, isInk, canvas: pen.canvas };
      };
      const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

      /** Each run of inked rows, scaled to one size. */
      const linesOf = ({ width, height, isInk, canvas }) => {
        const inked = range(0, height).filter((y) => range(0, width).some((x) => isInk(x, y)));
        const tops = inked.filter((y) => !inked.includes(y - 1));
        const bottoms = inked.filter((y) => !inked.includes(y + 1));
        return tops.map((top, line) => {
          const rows = range(top, bottoms[line] + 1);
          const columns = range(0, width).filter((x) => rows.some((y) => isInk(x, y)));
          const box = [columns[0], top, columns.at(-1) - columns[0] + 1, rows.length];
          const scaled = paint(600, 40, (pen) => pen.drawImage(canvas, ...box, 0, 0, 600, 40));
          return range(0, 600 * 40).map((pixel) => scaled.isInk(pixel % 600, Math.floor(pixel / 600)));
        });
      };
      const likeness = (a, b) =>
        a.filter((ink, pixel) => ink && b[pixel]).length / a.filter((ink, pixel) => ink || b[pixel]).length;

      const models = candidates.flatMap((text) =>
        ['NotoSans_400Regular', 'NotoSans_700Bold'].map((family) => {
          const drawn = paint(1200, 90, (pen) => {
            Object.assign(pen, { font: `42px ${family}`, fillStyle: 'white' }).fillText(text, 10, 60);
          });
          return { text, pixels: linesOf(drawn)[0] };
        }),
      );
      const lines = linesOf(paint(photo.width, photo.height, (pen) => pen.drawImage(photo, 0, 0))).map(
        (pixels) =>
          models
            .map(({ text, pixels: model }) => ({ text, likeness: likeness(pixels, model) }))
            .sort((a, b) => b.likeness - a.likeness)[0],
      );
      return { longSide: Math.max(photo.width, photo.height), lines };
    },
    [file, candidates] as const,
  );
}
