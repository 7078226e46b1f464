import { createDepthGrid, getHeadHeight } from '@nearlight/common/test/depthGrids';
import sharp from 'sharp';
import { createPoseFrame, readFaceFixture } from '../../test/faceFixtures';
import { checkFace } from './checkFace';

const POSES = ['front', 'left', 'right', 'front'] as const;

function createPassingFrames() {
  return Promise.all(POSES.map(async (pose) => ({ pose, bytes: await createPoseFrame(pose) })));
}

function checkFrame(bytes, pose = 'front') {
  return checkFace({ frames: [{ bytes, pose }], depthGrid: null });
}

async function transformFrontalFace(transform) {
  return transform(sharp(await readFaceFixture('frontal'))).toBuffer();
}

describe('checkFace', () => {
  it('passes frames that follow the challenge', async () => {
    expect(await checkFace({ frames: await createPassingFrames(), depthGrid: null })).toBeNull();
  });

  it('passes a face at a quarter of the brightness', async () => {
    expect(await checkFrame(await transformFrontalFace((image) => image.linear(0.25, 0)))).toBeNull();
  });

  it('passes a turned face that fills the frame', async () => {
    const frame = sharp(await createPoseFrame('left')).extract({ left: 84, top: 112, width: 312, height: 416 });

    expect(await checkFrame(await frame.toBuffer(), 'left')).toBeNull();
  });

  it('applies the EXIF orientation', async () => {
    const frame = await transformFrontalFace((image) => image.rotate(270).withMetadata({ orientation: 6 }));

    expect(await checkFrame(frame)).toBeNull();
  });

  it('rejects a frame without a face', async () => {
    expect(await checkFrame(await readFaceFixture('noFace'))).toBe('noFace');
  });

  it('rejects two faces', async () => {
    const input = await readFaceFixture('frontal');
    const frame = await transformFrontalFace((image) =>
      image.extend({ right: 480 }).composite([{ input, left: 480, top: 0 }]),
    );

    expect(await checkFrame(frame)).toBe('multipleFaces');
  });

  it('rejects a blurred face', async () => {
    expect(await checkFrame(await transformFrontalFace((image) => image.blur(6)))).toBe('blurred');
  });

  it('rejects a small face', async () => {
    expect(await checkFrame(await transformFrontalFace((image) => image.extend(500)))).toBe('faceTooSmall');
  });

  it('rejects a face in the dark', async () => {
    expect(await checkFrame(await transformFrontalFace((image) => image.linear(0.1, 0)))).toBe('tooDark');
  });

  it('rejects one still photo in every frame', async () => {
    const bytes = await readFaceFixture('frontal');

    expect(await checkFace({ frames: POSES.map((pose) => ({ bytes, pose })), depthGrid: null })).toBe('wrongPose');
  });

  it.each(['left', 'right'])('rejects a tilted flat photo as a turn to the %s', async (pose) => {
    const frame = await transformFrontalFace((image) => image.affine([0.7, 0, 0.2, 1]));

    expect(await checkFrame(frame, pose)).toBe('wrongPose');
  });

  it('rejects a turn in the opposite direction', async () => {
    expect(await checkFrame(await createPoseFrame('left'), 'right')).toBe('wrongPose');
  });

  it("passes frames with a head's depth grid", async () => {
    expect(
      await checkFace({ frames: await createPassingFrames(), depthGrid: createDepthGrid(getHeadHeight) }),
    ).toBeNull();
  });

  it('rejects passing frames with a flat depth grid', async () => {
    const capture = { frames: await createPassingFrames(), depthGrid: createDepthGrid(() => 0) };

    expect(await checkFace(capture)).toBe('noDepthRelief');
  });
});
