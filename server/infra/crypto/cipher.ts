import {
  type CipherGCM,
  createCipheriv,
  createDecipheriv,
  type DecipherGCM,
  randomBytes,
} from "node:crypto";

export const KEY_BYTES = 32;
const ALGORITHM = "aes-256-gcm";
const NONCE_BYTES = 12;
export const HEADER_BYTES = NONCE_BYTES + 16;

/** `owner` is the id of the record, so that sealed bytes cannot be moved to another. */
export function createEncryptor(
  key: Uint8Array,
  owner: string,
): { cipher: CipherGCM; header(): Buffer } {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(
    Buffer.from(owner),
  );
  return { cipher, header: () => Buffer.concat([nonce, cipher.getAuthTag()]) };
}

export function createDecryptor(
  key: Uint8Array,
  owner: string,
  header: Uint8Array,
): DecipherGCM {
  return createDecipheriv(ALGORITHM, key, header.subarray(0, NONCE_BYTES), {
    authTagLength: 16,
  })
    .setAAD(Buffer.from(owner))
    .setAuthTag(header.subarray(NONCE_BYTES, HEADER_BYTES));
}

/** Nonce, tag, then the ciphertext. */
export function seal(
  key: Uint8Array,
  owner: string,
  plain: string | Uint8Array,
): Buffer {
  const { cipher, header } = createEncryptor(key, owner);
  const body = [cipher.update(plain), cipher.final()];
  return Buffer.concat([header(), ...body]);
}

export function unseal(
  key: Uint8Array,
  owner: string,
  sealed: Uint8Array,
): Buffer {
  const decipher = createDecryptor(key, owner, sealed);
  const plain = decipher.update(sealed.subarray(HEADER_BYTES));
  decipher.final();
  return plain;
}
