import { createPoseFrame, readFaceFixture } from '@nearlight/server/test/faceFixtures';
import sharp from 'sharp';
import type { DevRequest } from '../devApi';

async function createFrame({ pose, subject }: DevRequest<'getSelfieFrame'>): Promise<Buffer> {
  switch (subject) {
    case 'cooperative':
      return createPoseFrame(pose);
    case 'stillPhoto':
      return readFaceFixture('frontal');
    case 'blurred':
      return sharp(await readFaceFixture('frontal'))
        .blur(6)
        .toBuffer();
    case 'noFace':
      return readFaceFixture('noFace');
  }
}

/** Returns the fake camera's JPEG in base64. */
export async function getSelfieFrame(request: DevRequest<'getSelfieFrame'>): Promise<string> {
  return (await createFrame(request)).toString('base64');
}
