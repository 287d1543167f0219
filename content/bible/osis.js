import { BOOKS } from '../../src/constants/canon.js';

const NAMES =
  `Gen Exod Lev Num Deut Josh Judg Ruth 1Sam 2Sam 1Kgs 2Kgs 1Chr 2Chr
  Ezra Neh Esth Job Ps Prov Eccl Song Isa Jer Lam Ezek Dan Hos Joel Amos Obad Jonah
  Mic Nah Hab Zeph Hag Zech Mal Matt Mark Luke John Acts Rom 1Cor 2Cor Gal Eph Phil
  Col 1Thess 2Thess 1Tim 2Tim Titus Phlm Heb Jas 1Pet 2Pet 1John 2John 3John Jude
  Rev`.split(/\s+/);

/** Our book codes by their OSIS names, in the Bible's order. */
export const OSIS_BOOKS = new Map(NAMES.map((name, at) => [name, BOOKS[at]]));

/** Turns "Ps.23.1-Ps.23.2" into "PSA.23.1-PSA.23.2". */
export const fromOsis = ref =>
  ref.replace(/\d?[A-Za-z]+/g, name => OSIS_BOOKS.get(name));
