import { daysBetween } from '../days.js';

// A week of the confessions that Scripture itself holds, for a library without the creeds.
const CONFESSIONS = [
  'DEU.6.4-DEU.6.9',
  'MAT.16.13-MAT.16.17',
  '1CO.15.3-1CO.15.8',
  'EPH.4.4-EPH.4.6',
  'PHP.2.5-PHP.2.11',
  'COL.1.15-COL.1.20',
  '1TI.3.14-1TI.3.16',
];

export const confessionFor = date =>
  CONFESSIONS[daysBetween('2000-01-01', date) % CONFESSIONS.length];
