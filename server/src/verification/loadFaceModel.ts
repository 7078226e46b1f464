import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { io } from '@tensorflow/tfjs-core';
import type * as HumanModule from '@vladmandic/human';

const requireModule = createRequire(__filename);

async function readModelArtifacts(modelPath: string): Promise<io.ModelArtifacts> {
  const modelJson: io.ModelJSON = JSON.parse(await readFile(modelPath, 'utf8'));
  return io.getModelArtifactsForJSON(modelJson, async (manifest) => {
    const weightPaths = manifest
      .flatMap((group) => group.paths)
      .map((name) => path.join(path.dirname(modelPath), name));
    const weights = await Promise.all(
      weightPaths.map(async (weightPath) => new Uint8Array(await readFile(weightPath)).buffer),
    );
    return [io.getWeightSpecs(manifest), weights];
  });
}

/** Loads the face detector and the face mesh from the weights inside the @vladmandic/human package. */
export async function loadFaceModel(): Promise<HumanModule.Human> {
  // The package's default Node build needs native TensorFlow, and its exports map has no valid subpath for the WASM build.
  const humanDirectory = path.dirname(requireModule.resolve('@vladmandic/human'));
  const { Human }: typeof HumanModule = requireModule(path.join(humanDirectory, 'human.node-wasm.js'));
  const wasmDirectory = path.dirname(requireModule.resolve('@tensorflow/tfjs-backend-wasm'));

  // Human loads models by URL, and TensorFlow.js has no handler for file URLs without its native package.
  io.registerLoadRouter((url) => ({ load: () => readModelArtifacts(fileURLToPath(String(url))) }));

  const human = new Human({
    backend: 'wasm',
    wasmPath: wasmDirectory + path.sep,
    modelBasePath: pathToFileURL(path.join(humanDirectory, '..', 'models')).href,
    cacheModels: false,
    // Disables the reuse of one frame's result for a similar frame.
    cacheSensitivity: 0,
    warmup: 'none',
    filter: { enabled: false },
    gesture: { enabled: false },
    body: { enabled: false },
    hand: { enabled: false },
    face: {
      detector: { maxDetected: 2, minConfidence: 0.5 },
      iris: { enabled: false },
      emotion: { enabled: false },
      description: { enabled: false },
    },
  });
  await human.load();
  return human;
}
