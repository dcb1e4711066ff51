import {createHeadlessPlatform} from './createHeadlessPlatform';
import {readImageSize} from './images/readImageSize';

const TARGET_PATH = '/app/documents/target';

test.each([
  [800, {width: 800, height: 600}],
  [4000, {width: 1600, height: 1200}],
])('with maxEdge %i, writes a 1600×1200 photo at %j', async (maxEdge, expectedSize) => {
  const {platform, simulator} = createHeadlessPlatform();
  await platform.imageProcessor.writeJpeg(simulator.writeTemporaryPhoto(), TARGET_PATH, maxEdge);
  expect(readImageSize(simulator.disk.readFile(TARGET_PATH))).toEqual(expectedSize);
});

test('rejects a source that is not an image', async () => {
  const {platform, simulator} = createHeadlessPlatform();
  simulator.setNextGalleryImages([new Uint8Array(100)]);
  const [path] = await platform.gallery.pickImages();
  await expect(platform.imageProcessor.writeJpeg(path, TARGET_PATH, 800)).rejects.toMatchObject({
    code: 'photoUnreadable',
  });
});

test('rejects a crop that extends beyond the image', async () => {
  const {platform, simulator} = createHeadlessPlatform();
  const path = simulator.writeTemporaryPhoto();
  await expect(
    platform.imageProcessor.writeEnlargedCrop(path, TARGET_PATH, {x: 0, y: 1100, size: 128}, 256),
  ).rejects.toThrow('outside the 1600×1200 image');
});
