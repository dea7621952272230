import { thumbnail, wholePage } from '@/domain/evidence/drawing';
import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import { imageEditorDouble } from '../../../test/doubles/imageEditor';
import { PLATFORMS, startRuntime } from '../../../test/doubles/platform';

const PHOTO = {
  width: 4000,
  height: 3000,
  sideways: true,
  location: '51.5,-0.1',
};
const UPRIGHT = { width: 3000, height: 4000 };

describe.each(PLATFORMS)('images on %s', os => {
  let disk, editor, files, images, from, to;

  beforeEach(() => {
    disk = fileSystemDouble(os);
    editor = imageEditorDouble(os, disk).modules;
    startRuntime(os, { ...disk.modules, ...editor });
    ({ files } = require('./files'));
    ({ images } = require('./images'));
    from = disk.put(files.path('scratch', 'chosen'), JSON.stringify(PHOTO));
    to = files.path('photos', 'thumbnails/a.jpg');
  });

  test.each([
    [wholePage, UPRIGHT],
    [thumbnail, { width: 240, height: 320 }],
  ])(
    '%p of a sideways photo is upright, with no location',
    async (drawingOf, size) => {
      expect(await images.sizeOf(from)).toEqual(UPRIGHT);
      expect(await images.redraw(from, to, drawingOf(UPRIGHT))).toBe(true);
      expect(await images.sizeOf(to)).toEqual(size);
      expect(disk.text(to)).not.toContain('location');
      expect(disk.names()).toHaveLength(2);
    },
  );

  test('a file that is missing, or no image, has no size', async () => {
    expect(await images.sizeOf(to)).toBeNull();
    expect(await images.sizeOf(disk.put(to, '{}'))).toBeNull();
  });

  test('an image that cannot be decoded is told apart from a full disk', async () => {
    disk.free = 0;
    await expect(images.redraw(from, to, wholePage(UPRIGHT))).rejects.toThrow();
    disk.put(from, JSON.stringify({ ...PHOTO, broken: true }));
    expect(await images.redraw(from, to, wholePage(UPRIGHT))).toBe(false);
    expect(disk.names()).toHaveLength(1);
  });

  test('a copy that nobody collected is cleared with the temporary files', async () => {
    const crop = { offset: { x: 0, y: 0 }, size: UPRIGHT };
    await editor.RNCImageEditor.cropImage(await files.imageUri(from), crop);
    await files.clearTemporary();
    expect(disk.names()).toEqual([]);
  });
});
