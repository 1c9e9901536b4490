import { v4 as createUuid } from 'uuid';
import { describeEachBackend, TOMBSTONE } from './backends';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

describeEachBackend((openSession) => {
  test('an upload returns a reference, and its bytes can be downloaded', async () => {
    const { uploadBytes, downloadBytes, pushPhoto } = await openSession();
    const { id } = await pushPhoto();

    expect(await uploadBytes(id, JPEG_BYTES)).toBe(`/media/${id}`);
    expect(await downloadBytes(id)).toEqual(JPEG_BYTES);
  });

  test('a repeated upload keeps the first bytes', async () => {
    const { uploadBytes, downloadBytes, pushPhoto } = await openSession();
    const { id } = await pushPhoto();
    await uploadBytes(id, JPEG_BYTES);

    await uploadBytes(id, Uint8Array.of(...JPEG_BYTES, 4));

    expect(await downloadBytes(id)).toEqual(JPEG_BYTES);
  });

  test('an upload before its record gets 404', async () => {
    const { uploadBytes } = await openSession();

    await expect(uploadBytes(createUuid(), JPEG_BYTES)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('an upload that is not an image gets 415', async () => {
    const { uploadBytes, pushPhoto } = await openSession();
    const { id } = await pushPhoto();

    await expect(uploadBytes(id, Uint8Array.of(1, 2, 3))).rejects.toMatchObject(
      { status: 415 },
    );
  });

  test('a download before the upload gets 404', async () => {
    const { downloadBytes, pushPhoto } = await openSession();
    const { id } = await pushPhoto();

    await expect(downloadBytes(id)).rejects.toMatchObject({ status: 404 });
  });

  test('a download after the deletion gets 404', async () => {
    const { pushAndPull, uploadBytes, downloadBytes, pushPhoto } =
      await openSession();
    const photo = await pushPhoto();
    await uploadBytes(photo.id, JPEG_BYTES);

    await pushAndPull({ ...photo, ...TOMBSTONE });

    await expect(downloadBytes(photo.id)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('an upload sends a change hint', async () => {
    const { uploadBytes, pushPhoto, countHints } = await openSession();
    const { id } = await pushPhoto();

    expect(await countHints(() => uploadBytes(id, JPEG_BYTES))).toBe(2);
  });
});
