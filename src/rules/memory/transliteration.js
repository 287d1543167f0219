// The Latin spellings of each Greek and Hebrew letter, the usual one first. A
// dash stands for a letter that may go unwritten inside a word.
const TABLE = `
α a|β b v|γ g n|δ d|ε e|ζ z|η e i|θ th|ι i j y|κ k c|λ l|μ m|ν n|ξ x ks|ο o|π p
ρ r rh|σ s|τ t|υ u y|φ ph f|χ ch kh x|ψ ps|ω o w
א a e i o u -|ב b v|ג g|ד d|ה h -|ו v w o u|ז z|ח ch h kh|ט t|י y i j -|כ k kh ch
ל l|מ m|נ n|ס s|ע a e i o u -|פ p f ph|צ ts tz z s|ק q k|ר r|ש sh s|ת t th`;

export const LATIN_SPELLINGS = Object.fromEntries(
  TABLE.trim()
    .split(/[|\n]/)
    .map(entry => {
      const [letter, ...spellings] = entry.replace('-', '').split(' ');
      return [letter, spellings];
    }),
);

export const scriptOf = text => {
  if (/[a-z]/i.test(text) || !/[Ά-ώἀ-ῼא-ת]/.test(text)) {
    return 'latin';
  }
  return /[א-ת]/.test(text) ? 'hebrew' : 'greek';
};
