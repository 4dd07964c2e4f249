export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage = {
    values,
    isFull: false,
    getString: jest.fn((key) => values.get(key)),
    set: jest.fn((key, value) => {
      if (storage.isFull) throw new Error(`Failed to set the value of ${key}`);
      values.set(key, value);
    }),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    trim: jest.fn(),
  };
  return storage;
}
