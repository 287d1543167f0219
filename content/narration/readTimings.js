import path from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as z from 'zod';
import { AUDIO_FILE } from '../../src/constants/listening.js';
import { parseRef } from '../../src/rules/bible/references.js';

const TIME = /^(?:(\d+):)?(\d+):(\d+(?:[.,]\d+)?)$/;
const VERSE = /^(\w{3})\s+(\d+):(\d+)/;

// The audio-reference alignment of Scripture Burrito, with one group for each chapter.
const alignment = z.object({
  groups: z.array(
    z.object({
      documents: z.tuple([z.object({ docid: z.string() })], z.unknown()),
      records: z
        .array(
          z.object({
            references: z.tuple([z.tuple([z.string()]), z.tuple([z.string()])]),
          }),
        )
        .min(1),
    }),
  ),
});

const toMs = text => {
  const [, hours = 0, minutes, seconds] = TIME.exec(text.trim()) ?? [];
  return Math.round(
    (hours * 3600 + minutes * 60 + Number(seconds?.replace(',', '.'))) * 1000,
  );
};

const readRecord = ({ references: [[times], [reference]] }) => {
  const [, book, chapter, verse] =
    VERSE.exec(reference.trim().toUpperCase()) ?? [];
  const [startMs, endMs] = times.split('-->').map(toMs);
  if (!parseRef(`${book}.${chapter}.${verse}`)) {
    throw new Error(`"${reference}" is not a verse such as PSA 23:1`);
  }
  if (!(startMs < endMs)) {
    throw new Error(`"${times}" is not a start and a later end`);
  }
  return {
    chapter: `${book}.${chapter}`,
    timing: [Number(verse), startMs, endMs],
  };
};

const readGroup = ({ documents: [{ docid }], records }) => {
  const verses = records.map(readRecord);
  const [{ chapter }] = verses;
  const name = chapter + path.extname(docid.split('?')[0]).toLowerCase();
  if (verses.some(verse => verse.chapter !== chapter)) {
    throw new Error(`${docid} holds more than one chapter`);
  }
  if (!AUDIO_FILE.test(name)) {
    throw new Error(`${docid} is not an MP3, M4A or WAV file`);
  }
  const timings = verses
    .map(({ timing }) => timing)
    .sort((a, b) => a[1] - b[1]);
  return { chapter, name, address: docid, timings };
};

/** Reads timing files, `[[path, bytes]]`, into `[{chapter, name, address, timings}]`. */
export const readTimings = files =>
  [...files].flatMap(([file, bytes]) => {
    try {
      return alignment
        .parse(JSON.parse(legacyHookDecode(bytes)))
        .groups.map(readGroup);
    } catch (error) {
      const [issue] = error.issues ?? [];
      throw new Error(
        `${file}: ${issue ? `${issue.path.join('.')}: ${issue.message}` : error.message}`,
      );
    }
  });

export const timingParts = chapters =>
  chapters.map(({ chapter, timings }) => [chapter, timings]);
