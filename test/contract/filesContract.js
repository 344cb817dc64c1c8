import {randomBytes} from 'node:crypto';

export const describeFilesContract = context => {
  const {resolvePath} = context;
  let files;
  beforeEach(() => {
    files = context.runtime.files;
  });

  const writeValues = (name, position, values) =>
    files.writeBytes(resolvePath(name), position, Uint8Array.from(values));
  const readValues = async (name, position, length) => [
    ...(await files.readBytes(resolvePath(name), position, length)),
  ];

  test('a range of the size of a chunk is read back unchanged', async () => {
    const expected = randomBytes(1764000);
    await files.writeBytes(resolvePath('a'), 44, expected);
    const actual = await files.readBytes(resolvePath('a'), 44, expected.length);
    expect(Buffer.compare(actual, expected)).toBe(0);
  });

  test('writeBytes overwrites in place without truncating', async () => {
    await writeValues('a', 0, [1, 2, 3, 4]);
    await writeValues('a', 1, [9]);
    expect(await readValues('a', 0, 4)).toEqual([1, 9, 3, 4]);
  });

  test('writeBytes writes only the bytes of a view', async () => {
    const view = Uint8Array.from([1, 2, 3, 4]).subarray(1, 3);
    await files.writeBytes(resolvePath('a'), 0, view);
    expect(await readValues('a', 0, 4)).toEqual([2, 3]);
  });

  test('readBytes is shorter at the end of the file', async () => {
    await writeValues('a', 0, [1, 2, 3]);
    expect(await readValues('a', 2, 10)).toEqual([3]);
  });

  test('readBytes is empty beyond the end of the file', async () => {
    await writeValues('a', 0, [1, 2, 3]);
    expect(await readValues('a', 8, 10)).toEqual([]);
  });

  test('readBytes returns an array that owns its whole buffer', async () => {
    await writeValues('a', 0, [1, 2, 3]);
    const bytes = await files.readBytes(resolvePath('a'), 1, 10);
    expect(bytes.buffer.byteLength).toBe(2);
  });

  test('readBytes rejects for a missing file', async () => {
    await expect(readValues('missing', 0, 1)).rejects.toHaveProperty('message');
  });

  test('getSize counts the bytes of a file with any name', async () => {
    const name = '100% #1 🎤.mp3';
    await writeValues(name, 0, [1, 2, 3]);
    expect(await files.getSize(resolvePath(name))).toBe(3);
  });

  test('getSize rejects for a missing file', async () => {
    const promise = files.getSize(resolvePath('missing'));
    await expect(promise).rejects.toHaveProperty('message');
  });

  test('makeDirectory creates parents and can be repeated', async () => {
    await files.makeDirectory(resolvePath('a/b'));
    await files.makeDirectory(resolvePath('a/b'));
    expect(await files.exists(resolvePath('a/b'))).toBe(true);
  });

  test('listDirectory describes files and directories', async () => {
    await files.makeDirectory(resolvePath('a/directory'));
    await writeValues('a/file', 0, [1, 2]);
    const entries = await files.listDirectory(resolvePath('a'));
    entries.sort((left, right) => left.name.localeCompare(right.name));
    expect(entries).toMatchObject([
      {name: 'directory', isDirectory: true},
      {name: 'file', isDirectory: false, sizeBytes: 2},
    ]);
    expect(entries[1].modifiedAtMs).toBeGreaterThan(Date.UTC(2020, 0));
  });

  test('listDirectory is empty for a missing directory', async () => {
    expect(await files.listDirectory(resolvePath('missing'))).toEqual([]);
  });

  test('listDirectory rejects for any other failure', async () => {
    await writeValues('file', 0, [1]);
    const promise = files.listDirectory(resolvePath('file'));
    await expect(promise).rejects.toHaveProperty('message');
  });

  test('remove deletes a directory with its contents', async () => {
    await files.makeDirectory(resolvePath('a/b'));
    await writeValues('a/b/file', 0, [1]);
    await files.remove(resolvePath('a'));
    expect(await files.exists(resolvePath('a'))).toBe(false);
  });

  test('remove accepts a missing path', async () => {
    await expect(files.remove(resolvePath('missing'))).resolves.toBeUndefined();
  });

  test('move renames a directory with its contents', async () => {
    await files.makeDirectory(resolvePath('a'));
    await writeValues('a/file', 0, [7]);
    await files.move(resolvePath('a'), resolvePath('b'));
    expect(await readValues('b/file', 0, 1)).toEqual([7]);
    expect(await files.exists(resolvePath('a'))).toBe(false);
  });

  test('getFreeBytes reports free space', async () => {
    expect(await files.getFreeBytes()).toBeGreaterThan(0);
  });
};
