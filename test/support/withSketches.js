import * as z from 'zod';

// Import this first. It adds a collection that no feature knows of, to show that
// one line in the table is all that sync, media, export and delete need.
const mockSketches = {
  kind: 'sealed',
  schema: z.looseObject({
    caption: z.string(),
    photoKeys: z.array(z.string()),
  }),
  defaults: { caption: '', photoKeys: [] },
  prose: ['caption'],
  media: ['photoKeys'],
};

jest.mock('../../src/rules/collections/table.js', () => ({
  __esModule: true,
  ...jest.requireActual('../../src/rules/collections/table.js'),
  sketches: mockSketches,
}));

export const PHOTO = {
  type: 'image/jpeg',
  bytes: Uint8Array.from(Buffer.from('a private picture')),
};

export const addSketch = async ({ account }, photo = PHOTO) => {
  const key = await account.media.add(photo);
  const { id } = await account.records.save('sketches', {
    caption: 'Baptism',
    photoKeys: [key],
  });
  return { id, key };
};

export const readPhoto = async ({ account }, key) => {
  const { type, bytes } = await account.media.read(key);
  return { type, bytes: Uint8Array.from(bytes) };
};
