import { toCardinal as inEnglish, toOrdinal } from 'n2words/en-US';
import { toCardinal as inSpanish } from 'n2words/es-ES';
import { toCardinal as inSwedish } from 'n2words/sv-SE';
import { foldLetters } from './words.js';

// `alike` lists words that a recogniser cannot tell apart. `joins` matches the
// start of a number that a speaker may or may not follow with "and".
const LANGUAGES = {
  en: {
    spellNumber: inEnglish,
    joins: /(hundred|thousand|(twen|thir|for|fif|six|seven|eigh|nine)ty)and$/,
    alike: `son sun,sons suns,o oh,the thee,to too two,for four,one won,eight ate,
      there their theyre,your youre,no know,not knot,new knew,hear here,heard herd,
      peace piece,pray prey,praise prays,reign rain rein,reigns rains,soul sole,
      whole hole,holy wholly,right write rite,way weigh,wait weight,weak week,
      altar alter,prophet profit,prophets profits,throne thrown,heir air,heirs airs,
      heal heel,meet meat,see sea,so sow sew,vain vein,veil vale,him hymn,i eye,
      our hour,be bee,by buy,die dye,dear deer,bear bare,born borne,bread bred,
      made maid,night knight,would wood,morning mourning,forth fourth,lo low,
      yea yay,ye yee,whose whos,savior saviour,honor honour,neighbor neighbour,
      labor labour,favor favour,armor armour,show shew,fullness fulness`,
  },
  es: {
    spellNumber: inSpanish,
    alike: `a ha,e he,o oh,hay ay,hecho echo,haya halla,tuvo tubo,siervo ciervo,
      casa caza,ves vez,voz vos,cien sien,un uno`,
  },
  sv: {
    spellNumber: inSwedish,
    joins: /(hundra|tusen)och$/,
    alike: `de dem dom,mig mej,dig dej,sig sej,jord gjord hjord,jorden hjorden,
      gott gått,sett sätt,själ skäl stjäl`,
  },
};

/**
 * How words sound in a language. `soundOf(word)` is equal for words that are
 * said alike, and `join(sound, next)` adds a word to a run of them.
 */
export const createEar = language => {
  const { spellNumber, joins, alike } = LANGUAGES[language] ?? LANGUAGES.en;
  const usualForms = new Map(
    alike.split(',').flatMap(group => {
      const forms = group.trim().split(' ').map(foldLetters);
      return forms.map(form => [form, forms[0]]);
    }),
  );

  const join = (sound, next) => {
    if (/^an?$/.test(sound) && /^(hundred|thousand)/.test(next)) {
      return `one${next}`;
    }
    return (joins ? sound.replace(joins, '$1') : sound) + next;
  };

  const spell = word => {
    if (/^[1-9]\d{0,3}(st|nd|rd|th)$/i.test(word)) {
      return toOrdinal(parseInt(word, 10));
    }
    return /^[\d,]{1,12}$/.test(word) ? spellNumber(foldLetters(word)) : word;
  };

  const soundOf = word =>
    spell(word)
      .split(/[\s‐‑-]/)
      .map(foldLetters)
      .map(letters => usualForms.get(letters) ?? letters)
      .reduce(join);

  return { soundOf, join };
};
