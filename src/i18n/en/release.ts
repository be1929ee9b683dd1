export default {
  downloaded: 'A new version is ready. It starts when you next open or reload the app.',
} as const;
