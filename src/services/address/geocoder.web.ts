/** A browser has no geocoder of its own. */
export async function lookUpAddress(): Promise<string | null> {
  return null;
}
