export default {
  title: 'Importera böner',
  offer: 'Importera en lista',
  question: 'Ta med din <key>bönelista</key>',
  text: 'Klistra in en lista eller välj en textfil, en CSV eller en export från PrayerMate eller Google Keep. Den läses på den här enheten och laddas aldrig upp.',
  list: 'Din lista',
  example: 'Familj:\nMamma - frid inför operationen\nDaniel - ett nytt jobb',
  chooseFile: 'Välj en fil',
  preview: 'Förhandsgranska',
  check: 'Välj <key>var de ska hamna</key>',
  checkText_one:
    '{{count}} böneämne hittades. Tryck på det för att ändra var det hamnar.',
  checkText_other:
    '{{count}} böneämnen hittades. Tryck på ett för att ändra var det hamnar.',
  unusedColumns: 'De här kolumnerna importeras inte: {{names}}',
  include: 'Importera {{title}}',
  addTo: 'Lägg till i {{title}}',
  findCard: 'Sök bland korten',
  import_one: 'Importera {{count}} böneämne',
  import_other: 'Importera {{count}} böneämnen',
  imported_one: '{{count}} böneämne importerades',
  imported_other: '{{count}} böneämnen importerades',
  destinations: {
    person: 'Nytt personkort',
    topic: 'Nytt ämneskort',
    twin: 'Lägg nya anteckningar på dess kort',
    card: 'Ett befintligt kort',
    skip: 'Hoppa över',
  },
  repeats: {
    card: 'Finns redan som kort',
    item: 'Upprepat',
  },
  errors: {
    nothing:
      'Inga böneämnen hittades. Skriv varje person eller ämne på en egen rad.',
    brokenExport: 'Exporten är skadad eller ofullständig. Exportera den igen.',
    unknownExport:
      'JSON-filen är inte en export från PrayerMate eller Google Keep.',
    noHeader:
      'Det framgår inte vilken kolumn som är vilken. Lägg till en första rad med namnen: Titel, Anteckningar, Lista.',
    tooMany: 'En import rymmer 5 000 böneämnen. Dela upp listan.',
    longNotes:
      'Anteckningarna för ”{{title}}” skulle överstiga 100 000 tecken. Korta eller dela dem.',
  },
};
