import { BOOK_TITLES } from '../../src/constants/bookTitles.js';
import { writeRef } from '../../src/rules/bible/describeRef.js';

export const NOTICES = {
  en: {
    fromLibrary: 'From the library, not from a model',
    seekHelp:
      'If you or someone near you is thinking of suicide or self-harm, please tell a person now: call your emergency number or a crisis line, or go to someone you trust. Your life matters, and you need not carry this alone.',
    nothingFound:
      'The library has nothing on that. Try other words, or name a passage.',
    noSuchPassage:
      'The Bible has no such passage. Check the chapter and verse, and ask again.',
  },
  es: {
    fromLibrary: 'De la biblioteca, no de un modelo',
    seekHelp:
      'Si tú o alguien cercano piensa en el suicidio o en hacerse daño, habla ahora con una persona: llama al número de emergencias o a una línea de crisis, o acude a alguien de confianza. Tu vida importa y no tienes que cargar con esto a solas.',
    nothingFound:
      'La biblioteca no tiene nada sobre eso. Prueba con otras palabras o indica un pasaje.',
    noSuchPassage:
      'Ese pasaje no está en la Biblia. Revisa el capítulo y el versículo, y vuelve a preguntar.',
  },
  sv: {
    fromLibrary: 'Från biblioteket, inte från en modell',
    seekHelp:
      'Om du eller någon nära dig tänker på självmord eller på att skada sig, berätta det för en människa nu: ring nödnumret eller en stödlinje, eller gå till någon du litar på. Ditt liv är viktigt, och du behöver inte bära det här ensam.',
    nothingFound:
      'Biblioteket har inget om det. Pröva andra ord eller ange ett bibelställe.',
    noSuchPassage:
      'Det stället finns inte i Bibeln. Kontrollera kapitel och vers och fråga igen.',
  },
};

export const nameOf = (ref, language) =>
  writeRef(ref, book => BOOK_TITLES[language][book]);
