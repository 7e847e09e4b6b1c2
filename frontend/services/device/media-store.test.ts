import { createDeviceMediaStore } from './media-store';

const mockDisk = { bytesByPath: new Map(), failingStep: null };

// Follows the native sources of expo-file-system: a write is in place, and a move deletes its target first.
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(directory, path) {
      this.path = `${directory}/${path}`;
    }
    get exists() {
      return mockDisk.bytesByPath.has(this.path);
    }
    create() {
      mockDisk.bytesByPath.set(this.path, []);
    }
    delete() {
      mockDisk.bytesByPath.delete(this.path);
    }
    async bytes() {
      return mockDisk.bytesByPath.get(this.path);
    }
    write(bytes) {
      if (mockDisk.failingStep === 'write') throw new Error('The write failed.');
      mockDisk.bytesByPath.set(this.path, bytes);
    }
    moveSync(target) {
      target.delete();
      if (mockDisk.failingStep === 'rename') throw new Error('The rename failed.');
      mockDisk.bytesByPath.set(target.path, mockDisk.bytesByPath.get(this.path));
      this.delete();
    }
  },
}));

const store = createDeviceMediaStore(() => 'documents');

beforeEach(async () => {
  mockDisk.bytesByPath.clear();
  mockDisk.failingStep = null;
  await store.put('a.json', [1]);
});

test('put replaces a file and leaves no other', async () => {
  await store.put('a.json', [2]);
  expect([...mockDisk.bytesByPath]).toEqual([['documents/a.json', [2]]]);
});

test.each([
  ['write', [1]],
  ['rename', [2]],
])('get returns a complete file after a failed %s', async (failingStep, expectedBytes) => {
  mockDisk.failingStep = failingStep;
  await expect(store.put('a.json', [2])).rejects.toThrow(failingStep);
  expect(await store.get('a.json')).toEqual(expectedBytes);
});

test('get returns null after remove', async () => {
  await store.remove('a.json');
  expect(await store.get('a.json')).toBeNull();
});
