import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { HeadPose } from '@nearlight/common';
import sharp from 'sharp';

export function readFaceFixture(name: 'frontal' | 'turnedLeft' | 'noFace'): Promise<Buffer> {
  return readFile(path.join(__dirname, 'fixtures', 'faces', `${name}.jpg`));
}

/** Returns a JPEG that passes the face check for `pose`. */
export async function createPoseFrame(pose: HeadPose): Promise<Buffer> {
  const frame = await readFaceFixture(pose === 'front' ? 'frontal' : 'turnedLeft');
  return pose === 'right' ? sharp(frame).flop().toBuffer() : frame;
}
