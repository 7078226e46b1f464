import { tensor4d } from '@tensorflow/tfjs-core';
import type { FaceResult, Human } from '@vladmandic/human';
import sharp, { type OutputInfo } from 'sharp';
import type { FaceMeasurement } from './evaluateFrame';
import { loadFaceModel } from './loadFaceModel';

const FRAME_SIZE = 640;
const FACE_CROP_SIZE = 128;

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

async function measureFace(face: FaceResult, { data, info }: DecodedFrame): Promise<FaceMeasurement> {
  const [left, top, width, height] = face.box;
  const crop = await sharp(data, { raw: info })
    .extract({ left, top, width: Math.min(width, info.width - left), height: Math.min(height, info.height - top) })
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
  const { data, info } = decodedFrame;
  const tensor = tensor4d(data, [1, info.height, info.width, info.channels], 'float32');
  try {
    const result = await human.detect(tensor);
    if (result.error !== null) throw new Error(`Face detection failed: ${result.error}`);
    return await Promise.all(result.face.map((face) => measureFace(face, decodedFrame)));
  } finally {
    tensor.dispose();
  }
}
