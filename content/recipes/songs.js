import { readHymn } from '../songs/readHymn.js';
import { readPsalter } from '../songs/readPsalter.js';
import { textsOf } from '../sources/textsOf.js';

const songbook = (id, title, source, readSongs) => ({
  id,
  kind: 'songs',
  title,
  language: 'en',
  bundled: true,
  sources: [source],
  readParts: async readSource => {
    const songs = textsOf(await readSource(source)).flatMap(readSongs);
    return [
      ['contents', songs.map(song => ({ ref: song.ref, title: song.title }))],
      ...songs.map(song => [`song/${song.ref}`, song]),
    ];
  },
});

export const recipes = [
  songbook('hymns', 'Classic hymns', 'hymns', readHymn),
  songbook(
    'psalter',
    'Scottish Psalter (1650)',
    'psalter-scottish-1650',
    readPsalter,
  ),
];
