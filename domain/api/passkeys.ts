import { z } from 'zod';

// The parts of WebAuthn's JSON that the app and the server pass to each other. Bytes are base64url.

export const PASSKEYS_PER_ACCOUNT = 20;

const bytes = z
  .string()
  .max(16_384)
  .regex(/^[\w-]*=*$/);
const type = z.literal('public-key');
const required = z.literal('required');

export const signInOptions = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.number(),
  userVerification: required,
});

export const creationOptions = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.number(), type })),
  timeout: z.number(),
  excludeCredentials: z.array(z.object({ id: z.string(), type })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.boolean(),
    userVerification: required,
  }),
});

export const credentialId = bytes;
const credential = { id: credentialId, rawId: bytes, type };

export const passkeyProof = z.object({
  ...credential,
  response: z.object({ clientDataJSON: bytes, authenticatorData: bytes, signature: bytes }),
});
export type PasskeyProof = z.infer<typeof passkeyProof>;

export const newPasskey = z.object({
  ...credential,
  response: z.object({ clientDataJSON: bytes, attestationObject: bytes }),
});
export type NewPasskey = z.infer<typeof newPasskey>;

export const passkeyCount = z.object({ passkeys: z.number() });
