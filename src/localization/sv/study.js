export default {
  title: 'AI-studium',
  purpose: 'Hjälp som pekar tillbaka på Skriften',
  caution:
    'Ett svar kan vara fel. Öppna bibelställena och pröva svaret mot dem.',
  privacy:
    'Din server kan läsa det du frågar. Dina böner och din dagbok skickas aldrig med.',
  choose: 'Välj en assistent',
  assistant: 'Assistent',
  personas: {
    guide: {
      name: 'Vägledare',
      about: 'Enkla svar för dig som är ny i Bibeln',
      first: 'Vad är evangelium?',
      second: 'Vem var Mose?',
    },
    teacher: {
      name: 'Lärare',
      about: 'Troslära, med bekännelser och katekeser',
      first: 'Vad är rättfärdighet?',
      second: 'Vad är församlingen?',
    },
    words: {
      name: 'Ordstudium',
      about: 'Grekiskan och hebreiskan bakom en vers',
      first: 'Vad betyder ”barmhärtighet”?',
      second: 'Vad betyder ”förlossning”?',
    },
  },
  explain: 'Vad betyder det här?',
  askAbout: 'Fråga om detta',
  suggestions: 'Pröva att fråga',
  threads: 'Dina samtal',
  noThreads:
    'Samtalen sparas här, så att du kan läsa dem igen utan uppkoppling.',
  remove: 'Radera ”{{title}}”',
  removed: 'Samtalet har raderats',
  question: 'Din fråga',
  send: 'Skicka',
  tooLong: 'En fråga får ha högst {{most}} tecken.',
  searching: 'Söker i Skriften…',
  needsConnection: 'Studiehjälpen behöver uppkoppling',
  kept: 'Din fråga är sparad.',
  overLimit: 'Du har nått gränsen för den här timmen. Din fråga är sparad.',
  from: {
    library: 'Från biblioteket, inte från en modell',
    model: 'Skrivet av en AI-modell, som kan ha fel',
  },
  readOn: 'Läs i sitt sammanhang',
};
