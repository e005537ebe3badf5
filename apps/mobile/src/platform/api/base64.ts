// Spreading a whole photo into one call would overflow the stack.
const CHUNK_BYTES = 8_192;

export function fromByteArray(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
    binary += String.fromCharCode(...bytes.subarray(at, at + CHUNK_BYTES));
  return btoa(binary);
}
