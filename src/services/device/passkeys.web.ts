/** A passkey belongs to a host name, so browsers refuse one for an IP address. */
export const passkeysWork = (): boolean => 'PublicKeyCredential' in window && !/^[\d.]+$|^\[/.test(location.hostname);
