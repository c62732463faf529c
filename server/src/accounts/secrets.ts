import { argon2id, hash, verify } from "argon2";

/** Hashes a password or reset code. Keyboards differ in how they encode letters such as "ä". */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize("NFKC"), { type: argon2id });
}

/** Takes as long without `secretHash` as with it, so that timing does not reveal an account. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string
): Promise<boolean> {
  if (secretHash !== undefined) {
    return verify(secretHash, secret.normalize("NFKC"));
  }
  await hashSecret(secret);
  return false;
}
