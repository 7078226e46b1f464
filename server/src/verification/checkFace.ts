import type { DepthGrid, HeadPose, VerificationFailure } from '@nearlight/common';
import { evaluateFrame } from './evaluateFrame';
import { hasFaceRelief } from './hasFaceRelief';

export interface FaceCapture {
  /** Encoded images, each with the pose that the challenge asked for. */
  frames: { bytes: Uint8Array; pose: HeadPose }[];
  depthGrid: DepthGrid | null;
}

/** Resolves to the first failure, or to null when the capture passes. */
export type FaceCheck = (capture: FaceCapture) => Promise<VerificationFailure | null>;

export async function checkFace({ frames, depthGrid }: FaceCapture): Promise<VerificationFailure | null> {
  // A dynamic import keeps TensorFlow.js and sharp out of the cold start of every other function.
  const { measureFaces } = await import('./measureFaces');
  for (const { bytes, pose } of frames) {
    const failure = evaluateFrame(await measureFaces(bytes), pose);
    if (failure !== null) return failure;
  }
  return depthGrid === null || hasFaceRelief(depthGrid) ? null : 'noDepthRelief';
}
