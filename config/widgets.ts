import type { ExpoConfig } from 'expo/config';
import { APP_ID } from './identity';

const LABEL = 'Latest field';
/** The name is also in src/services/widget/content.ts. */
const WIDGET = { name: 'LatestField', description: 'The name and area of your latest field.' };

/** The app redraws the widget on every change, so neither platform is asked to wake it on a timer. */
export const widgetPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widget`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: [{ ...WIDGET, displayName: LABEL, ios: { supportedFamilies: ['systemSmall', 'systemMedium'] } }],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...WIDGET,
          label: LABEL,
          minWidth: '180dp',
          minHeight: '40dp',
          targetCellWidth: 3,
          targetCellHeight: 1,
          resizeMode: 'horizontal|vertical',
        },
      ],
    },
  ],
];
