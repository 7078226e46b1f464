import { tensor4d } from '@tensorflow/tfjs-core';
import type { FaceResult, Human } from '@vladmandic/human';
import sharp, { type OutputInfo } from 'sharp';
import type { FaceMeasurement } from './evaluateFrame';
import { loadFaceModel } from './loadFaceModel';

const FRAME_SIZE = 640;
const FACE_CROP_SIZE = 128;
// The detector misses a turned face that fills the frame, so it receives the frame with a margin, in pixels.
const DETECTION_MARGIN = 80;

interface DecodedFrame {
  data: Buffer;
  info: OutputInfo;
}

let modelPromise: Promise<Human> | undefined;

function decodeFrame(frame: Uint8Array): Promise<DecodedFrame> {
  return sharp(frame)
    .autoOrient()
    .resize(FRAME_SIZE, FRAME_SIZE, { fit: 'inside' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

function addMargin({ data, info }: DecodedFrame): Promise<DecodedFrame> {
  const margin = { top: DETECTION_MARGIN, bottom: DETECTION_MARGIN, left: DETECTION_MARGIN, right: DETECTION_MARGIN };
  return sharp(data, { raw: info })
    .extend({ ...margin, background: 'grey' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Converts one axis of a detected box to the frame without its margin. */
function clampSpan(detectedStart: number, detectedLength: number, frameLength: number): [number, number] {
  const start = Math.min(Math.max(detectedStart - DETECTION_MARGIN, 0), frameLength - 1);
  const end = Math.min(detectedStart + detectedLength - DETECTION_MARGIN, frameLength);
  return [start, Math.max(end - start, 1)];
}

async function measureFace(face: FaceResult, { data, info }: DecodedFrame): Promise<FaceMeasurement> {
  const [left, width] = clampSpan(face.box[0], face.box[2], info.width);
  const [top, height] = clampSpan(face.box[1], face.box[3], info.height);
  const crop = await sharp(data, { raw: info })
    .extract({ left, top, width, height })
    .resize(FACE_CROP_SIZE, FACE_CROP_SIZE)
    .greyscale()
    .png()
    .toBuffer();
  const { sharpness, channels } = await sharp(crop).stats();
  const { mean = 0, stdev = 0 } = channels[0] ?? {};
  return {
    relativeWidth: width / Math.min(info.width, info.height),
    brightness: mean,
    // Divided by the contrast, so that neither dim light nor dark skin reads as blur.
    sharpness: sharpness / Math.max(1, stdev),
    yawDegrees: ((face.rotation?.angle.yaw ?? 0) * 180) / Math.PI,
  };
}

/** Measures up to two faces of an encoded image. It computes no face descriptor. */
export async function measureFaces(frame: Uint8Array): Promise<FaceMeasurement[]> {
  modelPromise ??= loadFaceModel();
  const [human, decodedFrame] = await Promise.all([modelPromise, decodeFrame(frame)]);
  const { data, info } = await addMargin(decodedFrame);
  const tensor = tensor4d(data, [1, info.height, info.width, info.channels], 'float32');
  try {
    const result = await human.detect(tensor);
    if (result.error !== null) throw new Error(`Face detection failed: ${result.error}`);
    return await Promise.all(result.face.map((face) => measureFace(face, decodedFrame)));
  } finally {
    tensor.dispose();
  }
}
