export function parseMediaKey(key: string): { mediaId: string; secret: Buffer } {
  const [mediaId = '', encodedSecret = ''] = key.split('.');
  return { mediaId, secret: Buffer.from(encodedSecret, 'base64url') };
}

export function formatMediaKey(mediaId: string, secret: Buffer): string {
  return `${mediaId}.${secret.toString('base64url')}`;
}
