import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModel, type GraphModel } from '@tensorflow/tfjs-converter';
import { div, io, setBackend, Tensor, tensor4d, tidy } from '@tensorflow/tfjs-core';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';

const INPUT_SIDE = 224;

/** The probability of each class of the nsfwjs model that indicates sexual content. */
export interface ImageScores {
  hentai: number;
  porn: number;
  sexy: number;
}

const requireModule = createRequire(__filename);

let modelPromise: Promise<GraphModel> | undefined;

/** Loads MobileNetV2Mid from the weights inside the nsfwjs package. */
async function loadModel(): Promise<GraphModel> {
  // The package's CommonJS loader enumerates each character of the base64 weights, which takes 10 s and 1.5 GB.
  const modelDirectory = path.join(requireModule.resolve('nsfwjs'), '../../models/mobilenet_v2_mid');
  const readModelFile = (name: string) => requireModule(path.join(modelDirectory, `${name}.min.js`));

  const artifacts = await io.getModelArtifactsForJSON(readModelFile('model'), async (manifest) => [
    io.getWeightSpecs(manifest),
    ['group1-shard1of2', 'group1-shard2of2'].map(
      (name) => new Uint8Array(Buffer.from(readModelFile(name), 'base64')).buffer,
    ),
  ]);
  await setBackend('wasm');
  return loadGraphModel(io.fromMemory(artifacts));
}

export async function classifyImage(image: Buffer): Promise<ImageScores> {
  modelPromise ??= loadModel();
  const [model, pixels] = await Promise.all([
    modelPromise,
    sharp(image).resize(INPUT_SIDE, INPUT_SIDE, { fit: 'fill' }).removeAlpha().toColourspace('srgb').raw().toBuffer(),
  ]);
  // The model's output order is Drawing, Hentai, Neutral, Porn, Sexy.
  const [, hentai = 0, , porn = 0, sexy = 0] = tidy(() => {
    const output = model.predict(div(tensor4d(pixels, [1, INPUT_SIDE, INPUT_SIDE, 3], 'float32'), 255));
    if (!(output instanceof Tensor)) throw new Error('The image model returned several outputs; expected one tensor.');
    return [...output.dataSync()];
  });
  return { hentai, porn, sexy };
}
