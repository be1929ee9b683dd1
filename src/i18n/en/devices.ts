export default {
  android: 'Android ({{model}})',
  browser: '{{browser}} on {{system}}',
  title: 'Devices',
  unnamed: 'Unnamed device',
  thisOne: 'This device',
  inUse: 'Used minutes ago',
  used: 'Last used {{ago}}',
  signedIn: 'Since {{day}}, {{time}}',
  loadFailed: 'Devices and passkeys cannot be shown. {{why}}',
  remove: 'Remove',
  removeLabel: 'Remove {{what}}',
  removeTitle: 'Remove {{name}}?',
  removeMeans:
    'It stops syncing at once. The diary that is already on it is not erased. If it is lost, sign it out of your e-mail too, since a code sent there would let it back in.',
  passkeysToo:
    'A passkey on it could also sign in again. If it is lost, remove the passkeys as well. Your other devices stay signed in.',
  withPasskeys: 'Remove it and all passkeys',
  deviceOnly: 'Remove only the device',
  removed: 'Device removed',
  removedWithPasskeys: 'Device and passkeys removed',
  passkey: {
    title: 'Passkeys',
    none: 'A passkey signs you in with the device’s lock, with no code to wait for. This account has none.',
    named: 'Passkey from {{name}}',
    unnamed: 'Passkey',
    added: 'Added {{day}}, {{time}}',
    removeTitle: 'Remove this passkey?',
    removeMeans:
      'It will no longer sign in on any device. Devices that are signed in stay so, and you can still sign in by e-mail.',
    removed: 'Passkey removed',
  },
} as const;
