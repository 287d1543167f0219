/** A length of time as a player shows it, such as "1:05". */
export const formatLength = seconds =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
