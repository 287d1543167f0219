import { BOOK_TITLES } from '../../constants/bookTitles.js';

export default BOOK_TITLES.sv;
