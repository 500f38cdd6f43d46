import { withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'location', 'location.gps', 'location.network'];

/** Android takes a permission to mean that its hardware is required, and would hide the app from phones without it. */
export const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });

/** Reminders are local, but the notification and widget plugins ask for Apple's push service. */
export const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
