import { readFileSync } from 'node:fs';
import path from 'node:path';
import { evaluateImageScores, moderateImage } from './moderateImage';

it.each([
  [{ hentai: 0.01, porn: 0.02, sexy: 0.5 }, 'ok'],
  [{ hentai: 0.01, porn: 0.04, sexy: 0.9 }, 'pending'],
  [{ hentai: 0.1, porn: 0.5, sexy: 0 }, 'pending'],
  [{ hentai: 0, porn: 0.95, sexy: 0.04 }, 'blocked'],
  [{ hentai: 0.5, porn: 0.45, sexy: 0 }, 'blocked'],
])('evaluates %j as %s', (scores, expectedResult) => {
  expect(evaluateImageScores(scores)).toBe(expectedResult);
});

it.each(['frontal', 'turnedLeft', 'noFace'])('passes the ordinary photo %s with the real model', async (name) => {
  const image = readFileSync(path.join(__dirname, '../../test/fixtures/faces', `${name}.jpg`));

  expect(await moderateImage(image)).toBe('ok');
});
