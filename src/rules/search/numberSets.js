// A set of documents is `{list}`, sorted, or `{bitmap}`. Phones interpret these
// loops, so they are plain and allocate once.

export const bitmapBytes = size => Math.ceil(size / 32) * 4;

export const emptyBitmap = size => new Int32Array(bitmapBytes(size) / 4);

export const addToBitmap = (target, { list, bitmap }) => {
  if (list) {
    for (let at = list.length - 1; at >= 0; at--) {
      const number = list[at];
      target[number >> 5] |= 1 << number;
    }
  } else {
    for (let at = bitmap.length - 1; at >= 0; at--) {
      target[at] |= bitmap[at];
    }
  }
  return target;
};

/** The first index, from `low` on, at which a sorted list holds `value` or more. */
export const lowerBound = (list, value, low = 0, high = list.length) => {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (list[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

// Steps this short are no quicker than single ones.
const WALK = 4;

/** The numbers of `few` that, with `shift` added, are in `many`. */
export const keepListed = (few, many, shift = 0) => {
  const { length } = few;
  const kept = new few.constructor(length);
  const end = many.length - 1;
  const last = many[end];
  // The next number lies about this far on, so the search strides, in ever shorter steps.
  const stride = Math.ceil(many.length / length);
  let count = 0;
  let other = 0;
  for (let at = 0; at < length; at++) {
    const wanted = few[at] + shift;
    if (wanted > last) {
      break;
    }
    for (let step = stride; step > WALK; step >>= 2) {
      while (other + step < end && many[other + step] < wanted) {
        other += step;
      }
    }
    while (many[other] < wanted) {
      other++;
    }
    if (many[other] === wanted) {
      kept[count++] = wanted - shift;
    }
  }
  return kept.subarray(0, count);
};

/** The numbers of `list` that, with `shift` added, are in the bitmap. */
export const keepMapped = (list, bitmap, shift = 0) => {
  const { length } = list;
  const kept = new list.constructor(length);
  let count = 0;
  for (let at = 0; at < length; at++) {
    const number = list[at] + shift;
    if (bitmap[number >> 5] & (1 << number)) {
      kept[count++] = number - shift;
    }
  }
  return kept.subarray(0, count);
};

const commonBits = (bitmap, other) => {
  const common = bitmap.slice();
  for (let at = common.length - 1; at >= 0; at--) {
    common[at] &= other[at];
  }
  return common;
};

const listBits = bitmap => {
  const { length } = bitmap;
  const { clz32 } = Math;
  const list = new Uint32Array(length * 32);
  let count = 0;
  for (let at = 0, top = 31; at < length; at++, top += 32) {
    for (let bits = bitmap[at]; bits; bits &= bits - 1) {
      list[count++] = top - clz32(bits & -bits);
    }
  }
  return list.subarray(0, count);
};

/** The sorted list of the numbers that are in every set. */
export const intersect = sets => {
  const bitmaps = sets.map(set => set.bitmap).filter(Boolean);
  const lists = sets.map(set => set.list).filter(Boolean);
  if (lists.length === 0) {
    return listBits(bitmaps.reduce(commonBits));
  }
  return bitmaps.reduce(
    (kept, bitmap) => keepMapped(kept, bitmap),
    lists
      .sort((a, b) => a.length - b.length)
      .reduce((few, many) => keepListed(few, many)),
  );
};
