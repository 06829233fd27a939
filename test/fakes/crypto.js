import {createHash, randomBytes, randomUUID} from 'node:crypto';

export function createFakeCrypto() {
  return {
    createUuid: () => randomUUID(),
    getRandomBytes: count => new Uint8Array(randomBytes(count)),
    digestSha256: async text =>
      createHash('sha256').update(text).digest('base64'),
  };
}
