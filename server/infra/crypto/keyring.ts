import { createHmac, createSecretKey, hkdfSync } from "node:crypto";
import { KEY_BYTES, seal, unseal } from "./cipher";

type HashPurpose =
  | "address"
  | "code"
  | "network"
  | "access"
  | "staff-address"
  | "staff-network"
  | "staff-access"
  | "refresh"
  | "repeat"
  | "sign-out"
  | "provider"
  | "order"
  | "owner"
  | "upload"
  | "extract"
  | "device"
  | "backup"
  | "installation";
type SealPurpose = "address" | "device" | `keys/${string}`;

/** Everything done with the master key. */
export interface Keyring {
  hash(purpose: HashPurpose, value: string): string;
  seal(purpose: SealPurpose, plain: string | Uint8Array): Buffer;
  unseal(purpose: SealPurpose, sealed: Uint8Array): Buffer;
}

export function createKeyring(masterKey: Uint8Array): Keyring {
  const derive = (use: string): Buffer =>
    Buffer.from(hkdfSync("sha256", masterKey, "", use, KEY_BYTES));
  const hashKey = createSecretKey(derive("hash"));
  const sealKey = derive("seal");
  return {
    hash: (purpose, value) =>
      createHmac("sha256", hashKey)
        .update(`${purpose}:${value}`)
        .digest("base64url"),
    seal: (purpose, plain) => seal(sealKey, purpose, plain),
    unseal: (purpose, sealed) => unseal(sealKey, purpose, sealed),
  };
}
