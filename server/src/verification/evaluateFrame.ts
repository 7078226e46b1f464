import type { HeadPose, VerificationFailure } from '@nearlight/common';

export interface FaceMeasurement {
  /** The width of the face's box, as a fraction of the frame's shorter side. */
  relativeWidth: number;
  /** The mean luminance, from 0 to 255. */
  brightness: number;
  /** The standard deviation of the Laplacian, divided by that of the luminance. */
  sharpness: number;
  /** Negative when the head is turned to its own left. */
  yawDegrees: number;
}

const MIN_RELATIVE_WIDTH = 0.35;
const MIN_BRIGHTNESS = 20;
// The sharp fixtures measure 0.042 to 0.045, and 0.009 after a Gaussian blur of sigma 6.
const MIN_SHARPNESS = 0.014;
// A turned head measures about 37 degrees, and a sheared flat photo under 5.
const MIN_TURN_DEGREES = 15;

function getHeadPose(yawDegrees: number): HeadPose {
  if (Math.abs(yawDegrees) < MIN_TURN_DEGREES) return 'front';
  return yawDegrees < 0 ? 'left' : 'right';
}

/** Returns null when `faces` is exactly one large, lit, sharp face in `expectedPose`. */
export function evaluateFrame(faces: readonly FaceMeasurement[], expectedPose: HeadPose): VerificationFailure | null {
  const [face] = faces;
  if (face === undefined) return 'noFace';
  if (faces.length > 1) return 'multipleFaces';
  if (face.relativeWidth < MIN_RELATIVE_WIDTH) return 'faceTooSmall';
  if (face.brightness < MIN_BRIGHTNESS) return 'tooDark';
  if (face.sharpness < MIN_SHARPNESS) return 'blurred';
  return getHeadPose(face.yawDegrees) === expectedPose ? null : 'wrongPose';
}
