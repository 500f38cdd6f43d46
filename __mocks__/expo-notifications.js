const { parseTrigger } = jest.requireActual('../node_modules/expo-notifications/build/scheduleNotificationAsync');
const { SchedulableTriggerInputTypes } = jest.requireActual(
  '../node_modules/expo-notifications/build/Notifications.types',
);
const { AndroidImportance } = jest.requireActual(
  '../node_modules/expo-notifications/build/NotificationChannelManager.types',
);

/** Stands in for the phone's notification centre. Triggers still pass through the library's own checks. */
const centre = {
  permission: { granted: true, canAskAgain: true },
  pending: new Map(),
  lastResponse: null,
  tapListeners: new Set(),
};

module.exports = {
  centre,
  SchedulableTriggerInputTypes,
  AndroidImportance,
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: jest.fn(async () => centre.permission),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier, content, trigger }) => {
    // iOS hands an empty body back as null.
    centre.pending.set(identifier, {
      identifier,
      content: { ...content, body: content.body || null },
      trigger: parseTrigger(trigger),
    });
  }),
  getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => void centre.pending.delete(identifier),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => void (centre.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    centre.tapListeners.add(listener);
    return { remove: () => centre.tapListeners.delete(listener) };
  },
};
