import { usePackQuery } from '../../context/useLibrary.js';

export const useNumbering = translation =>
  usePackQuery(translation, ['numbering'], library =>
    library.readNumbering(translation),
  );
