import { foldText } from '../foldText.js';

// Headings in English, Spanish and Swedish, without case, accents or spaces.
const ROLES = Object.entries({
  surname: /^(lastname|surname|familyname|apellidos?|efternamn)$/,
  name: /^((your)?(first|given|full|person|persons|contact|member)?names?|person|people|member|who|for|pray(er|ing)?for|([ts]u)?nombres?|nombrecompleto|persona|quien|(ditt|for)?namn|vem)$/,
  title:
    /^((prayer|request|card)?title|subject(name)?|item|titulo|asunto|titel|rubrik)$/,
  topic: /^(topics?|tema|amne)$/,
  request:
    /^((your)?(prayer)?(request|need|point|concern)s?|(how|what)[a-z]*pray[a-z]*|(como|porque)[a-z]*or(ar|emos)[a-z]*|vad[a-z]*ber?for|prayers?|what|(peticion|peticiones|motivos?)(deoracion)?|oracion|bon|boneamnen?)$/,
  notes:
    /^((prayer|request|additional|card)?(notes?|details?|description|text)|comments?|body|content|reason|(requested|submitted)by|situation|updates?|answer|verses?|scripture|notas?|detalles?|descripcion|comentarios?|anteckning(ar)?|beskrivning|kommentar(er)?|detaljer)$/,
  list: /^((prayer)?(list|category|group)(name)?|section|folder|type|tags?|labels?|lista|categoria|grupo|kategori|grupp)$/,
  status: /^(status|estado)$/,
  closed:
    /^((is|date)?(answered|archived)(on|at|date)?|done|respondida|archivada|besvara[dt]|arkivera[dt])$/,
});

// The first of these that a row fills is its title.
const TITLE_ROLES = ['title', 'name', 'surname', 'topic', 'request'];
const CLOSED =
  /^(answered|archived|done|closed|respondid|contestad|archivad|besvara|arkivera|klar)/i;
const YES = /^(y|yes|true|x|si|ja|sant|verdadero|[✓✔])$|[1-9]/;

const roleOf = heading => {
  const letters = foldText(heading.normalize('NFKC')).replace(
    /\([^()]*\)|[^a-z]/g,
    '',
  );
  return ROLES.find(([, pattern]) => pattern.test(letters))?.[0];
};

/** `[{heading, role}]` for a header row, or null if no column of it can give a title. */
export const nameColumns = headings => {
  const columns = headings.map(heading => ({ heading, role: roleOf(heading) }));
  const has = wanted => columns.some(({ role }) => role === wanted);
  return TITLE_ROLES.some(has) || (has('list') && has('notes'))
    ? columns
    : null;
};

const readRow = (cells, columns) => {
  // A cell past the last column is the rest of a note with an unquoted comma.
  const filled = cells
    .map((cell, index) => ({
      text: cell.trim(),
      role: index < columns.length ? columns[index].role : 'notes',
    }))
    .filter(({ text, role }) => text && role);
  const unused = new Set(filled);
  const take = (...roles) =>
    filled
      .filter(cell => roles.includes(cell.role) && unused.delete(cell))
      .map(cell => cell.text);

  const name = [...take('name'), ...take('surname')].join(' ');
  const [title = take('topic')[0] ?? take('request').join(' '), ...rest] = [
    ...take('title'),
    name,
  ].filter(Boolean);
  return {
    title,
    list: take('list')[0] ?? take('topic')[0],
    notes: [...rest, ...take('topic', 'request', 'notes')].join('\n'),
    isArchived:
      take('status').some(text => CLOSED.test(text)) ||
      take('closed').some(
        text => YES.test(foldText(text)) || CLOSED.test(text),
      ),
  };
};

export const readRows = (rows, columns) => ({
  found: rows.map(cells => readRow(cells, columns)),
  unusedColumns: columns
    .map(
      ({ heading, role }, index) =>
        !role &&
        rows.some(cells => cells[index]?.trim()) &&
        (heading.trim() || `#${index + 1}`),
    )
    .filter(Boolean),
});
