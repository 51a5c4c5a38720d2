import type { Authenticator, PromptOutcome } from './authenticator-types';
import { loadCredential, saveCredential } from './signing-credential';

const ES256 = -7;
const RS256 = -257;
const FLAGS_OFFSET = 32;
const USER_VERIFIED = 0b100;
const TIMEOUT_MS = 60_000;
/** WebAuthn binds a key to a domain name, and refuses a bare address. */
const IP_ADDRESS = /^[\d.]+$|^\[/;

const randomBytes = (): BufferSource => crypto.getRandomValues(new Uint8Array(32));

/** A browser can answer with mere presence although verification was required, so the flag is read. */
function isUserVerified(authenticatorData: ArrayBuffer): boolean {
  return (new DataView(authenticatorData).getUint8(FLAGS_OFFSET) & USER_VERIFIED) !== 0;
}

/** For privacy, browsers report a cancelled, failed and timed-out prompt alike. */
function outcomeOf(error: unknown): PromptOutcome {
  if (!(error instanceof DOMException)) throw error;
  return error.name === 'NotAllowedError' || error.name === 'AbortError' ? 'cancelled' : 'unavailable';
}

export const authenticator: Authenticator = {
  allowsPin: true,

  async status(account) {
    if (!isSecureContext) return 'insecure';
    return (await loadCredential(account))?.method ?? 'notSetUp';
  },

  isAvailable: async () =>
    'PublicKeyCredential' in window &&
    !IP_ADDRESS.test(location.hostname) &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),

  async enrol({ account, userName }) {
    try {
      const credential = (await navigator.credentials.create({
        publicKey: {
          rp: { name: 'Millwright' },
          user: { id: randomBytes(), name: userName, displayName: userName },
          challenge: randomBytes(),
          pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
          authenticatorSelection: {
            authenticatorAttachment: 'platform',
            residentKey: 'discouraged',
            userVerification: 'required',
          },
          timeout: TIMEOUT_MS,
        },
      })) as PublicKeyCredential;
      const response = credential.response as AuthenticatorAttestationResponse;
      if (!isUserVerified(response.getAuthenticatorData())) return 'notRecognised';
      await saveCredential(account, { method: 'passkey', id: [...new Uint8Array(credential.rawId)] });
      return 'verified';
    } catch (error) {
      return outcomeOf(error);
    }
  },

  async verify({ account }) {
    const stored = await loadCredential(account);
    if (stored?.method !== 'passkey') return 'unavailable';
    try {
      const credential = (await navigator.credentials.get({
        publicKey: {
          challenge: randomBytes(),
          allowCredentials: [
            { type: 'public-key', id: Uint8Array.from(stored.id), transports: ['internal'] },
          ],
          userVerification: 'required',
          timeout: TIMEOUT_MS,
        },
      })) as PublicKeyCredential;
      const response = credential.response as AuthenticatorAssertionResponse;
      return isUserVerified(response.authenticatorData) ? 'verified' : 'notRecognised';
    } catch (error) {
      return outcomeOf(error);
    }
  },
};
