// A phone's passkey store, in software: real P-256 keys and WebAuthn's byte formats, behind react-native-passkeys' calls.
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data) => createHash('sha256').update(data).digest();
const text = (bytes) => Buffer.from(bytes).toString('base64url');
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** Holds one passkey. `origin` is what the system says that the request came from. */
export function makeAuthenticator(origin) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const credential = { id: text(id), rawId: text(id), type: 'public-key', clientExtensionResults: {} };
  const clientData = (type, challenge) => Buffer.from(JSON.stringify({ type, challenge, origin: device.origin }));
  const header = (host, flags) =>
    Buffer.concat([sha256(host), Buffer.of(PRESENT | (device.unlocked ? VERIFIED : 0) | flags), Buffer.alloc(4)]);

  const device = {
    origin,
    unlocked: true,
    async create({ challenge, rp }) {
      const [x, y] = ['x', 'y'].map((axis) => Buffer.from(publicKey.export({ format: 'jwk' })[axis], 'base64url'));
      const key = new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, new Uint8Array(x)).set(-3, new Uint8Array(y));
      const parts = [header(rp.id, HAS_KEY), Buffer.alloc(16), Buffer.of(0, id.length), id, isoCBOR.encode(key)];
      const authData = new Uint8Array(Buffer.concat(parts));
      const attestation = new Map().set('fmt', 'none').set('attStmt', new Map()).set('authData', authData);
      const clientDataJSON = text(clientData('webauthn.create', challenge));
      return { ...credential, response: { clientDataJSON, attestationObject: text(isoCBOR.encode(attestation)) } };
    },
    async get({ challenge, rpId }) {
      const [authData, client] = [header(rpId, 0), clientData('webauthn.get', challenge)];
      const signature = text(sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey));
      return {
        ...credential,
        response: { clientDataJSON: text(client), authenticatorData: text(authData), signature },
      };
    },
  };
  return device;
}
