import { reverseGeocodeAsync } from 'expo-location';

/** Asks the phone's own geocoder. It may reject, or never answer. */
export async function lookUpAddress(lat: number, lon: number): Promise<string | null> {
  const [found] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
  if (!found) return null;
  // Only Android writes the whole line. On iOS, `name` is the house and street where there are any.
  const { formattedAddress, name, street, district, city, subregion, region, postalCode, country } = found;
  const parts = [name ?? street, district, city, subregion, region, postalCode, country];
  return formattedAddress || [...new Set(parts.filter(Boolean))].join(', ') || null;
}
