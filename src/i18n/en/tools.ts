export const tools = {
  'camera.take': 'Take photo',
  'camera.allow': 'Allow camera',
  'camera.denied': 'The camera is not allowed for this app. You can still add photos from the gallery.',
  'camera.failed': 'The camera did not start: {{cause}}',
} as const;
