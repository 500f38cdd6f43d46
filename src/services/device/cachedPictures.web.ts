/** A browser holds unsaved pictures in memory only. */
export function deleteCachedPictures(): void {}
