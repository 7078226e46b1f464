import { sanitizeImage } from '@nearlight/server/src/media/sanitizeImage';
import { createNoisyPng, readGreyLevel } from '@nearlight/server/test/media';
import { mediaDevices } from '../../../test/mediaDevices';
import { setServices } from '../services';
import { deviceFileSystem } from './deviceFileSystem';
import { pickImage } from './pickImage';

beforeAll(() => setServices({ fileSystem: deviceFileSystem }));

it('keeps the transparency of an image that exceeds the limit as a full-size PNG', async () => {
  mediaDevices.pickedImage = await createNoisyPng('transparent');

  const image = await pickImage();

  const { bytes } = await sanitizeImage(Buffer.from(image.bytes), 75);
  expect(await readGreyLevel(bytes, 8, 8)).toBe(255);
});

it('keeps the size of an opaque PNG that has an alpha channel', async () => {
  mediaDevices.pickedImage = await createNoisyPng('white');

  expect(await pickImage()).toMatchObject({ width: 1200, height: 1200 });
});
