// The closed table of archaic forms in Morning and Evening. A word that is not
// here is never changed, so "teeth" and "dearest" are safe.

const words = text => text.trim().split(/\s+/);

// Verbs that occur with -eth, in their plain form.
const THIRD_PERSON = words(`
  abide accuse acquit agree answer arise ask avail await bear become believe belong
  bestow bind blot blow break bring build burn call care cast cause cease chasten
  cleanse cleave come comfort compass concern conclude condemn consider consist
  constrain continue couch count cry crown cumber dare deal deck defile delight
  deserve desire devour die direct dive do draw drink drive dwell eat effect encamp
  endure exercise fade fail faint fall fashion feed fill find flow forget give glory
  go grow gush hang hate heal hear help hide hinder hold intermeddle justify keep
  know lament lay lean lie live load look loose love magnify make mark meet mourn
  move name open order pant pass perish pity possess proceed purge put rebuke
  receive reckon recollect reign rejoice remain remember rest return ride rule run
  satisfy save scatter scourge search seek seem see send set shine shut sit skim
  sleep smell speak stand stick strengthen suffer supply take tarry tend think thirst
  toil touch tremble try trust turn upbraid wait wake walk waver wear weigh win wipe
  work`);

// Verbs that occur with -est.
const SECOND_PERSON = words(`
  ask behold believe belong bend bleed call carry change choose come contend crave
  dare deserve desire die do dream dwell fall feed feel forgive gad get glory go hear
  hold know lack lie live long look love magnify need owe pass profess put reach read
  remember renew require say see seek sleep speak stand think wait wake walk want
  wave weep`);

const DOUBLING = words(
  'acquit blot forget gad get put run set shut sit skim win',
);

const archaic = (verb, ending) =>
  (DOUBLING.includes(verb)
    ? verb + verb.at(-1)
    : verb.replace(/([^aeiou])y$/, '$1i').replace(/e$/, '')) + ending;

const withS = verb =>
  `${verb.replace(/([^aeiou])y$/, '$1ie').replace(/(o|s|sh|ch)$/, '$1e')}s`;

const pairs = text =>
  words(text).map(pair => pair.replaceAll('_', ' ').split(':'));

/** Verbs whose question needs "do": "lovest thou" is "do you love". */
export const THOU_VERBS = new Map(
  SECOND_PERSON.map(verb => [archaic(verb, 'est'), verb]),
);

export const ARCHAIC_FORMS = new Map([
  ...THIRD_PERSON.map(verb => [archaic(verb, 'eth'), withS(verb)]),
  ...THOU_VERBS,
  ...pairs(`
    thou:you thee:you ye:you thy:your thine:your thyself:yourself
    art:are wast:were wert:were hast:have hadst:had hath:has dost:do doth:does
    didst:did canst:can couldst:could couldest:could shalt:shall shouldst:should
    wilt:will wouldst:would wouldest:would mayst:may mayest:may mightst:might
    mightest:might oughtest:ought saith:says saidst:said declaredst:declared
    gavest:gave heardest:heard knewest:knew listeth:wishes wotteth:knows
    spake:spoke brake:broke shew:show holden:held digged:dug hearken:listen
    methinks:I_think unto:to ere:before nay:no yea:yes oft:often ofttimes:often
    oftentimes:often aught:anything nought:nothing betwixt:between verily:truly
    peradventure:perhaps whoso:whoever whosoever:whoever whatsoever:whatever
    hither:here thither:there whither:where thence:from_there whilst:while
    fain:gladly anon:soon blest:blessed whereunto:to_which amongst:among
    fulness:fullness nigh:near aforetime:formerly straightway:immediately
    aright:rightly alway:always twain:two girt:girded whithersoever:wherever
    whence:from_where wherein:where whereof:of_which whereon:on_which
    wherewith:with_which thereof:of_it thereon:on_it thereto:to_it
    therefrom:from_it therewith:with_it`),
]);

// What would go wrong word by word.
export const SET_PHRASES = {
  'canst not': 'cannot',
  'have whereof': 'have reason',
  'how darest thou': 'how dare you',
  'like unto': 'like',
  'quit you like': 'act like',
  'received ye': 'did you receive',
  'the hosts thereof': 'their hosts',
  'therewith to be content': 'to be content with it',
  'well nigh': 'nearly',
  'which art in heaven': 'in heaven',
  'yea rather': 'or rather',
  'you hath he quickened': 'he has quickened you',
  // Misprints in the source.
  'among couriers': 'among courtiers',
  'and gladens': 'and gladdens',
  'tempted O Christian': 'tempted Christian',
};

// "Thine" is "yours", and "mine" stays, unless a noun follows.
export const NEVER_NOUNS = words('alone and be is now prove the to was');
export const NOUNS_AFTER_MINE = words(
  'affliction anger ear enemies eye eyes honour horn infernal iniquity own unbelief',
);

// "Art" is the noun after these.
export const BEFORE_THE_NOUN_ART = words('heavenly his no rarest the');

// A command drops its pronoun: "be thou exalted", "praise ye the Lord".
export const COMMANDS = words(`
  be believe brook come cry do dwell enter fear fly follow gather go help hold hope
  keep know learn leave marvel meet open praise quicken rest say see seek serve set
  sit talk think trust tune wait walk`);

// A prohibition takes "do": "slight not that work". "Fear not" is still said.
export const PROHIBITIONS = words(`
  attempt be boast build cease covet deny dishonour doubt draw dream flinch follow
  forget forsake fret gather give go hide hoard hold keep lament leave limit loiter
  look mingle mix murmur neglect plead quail refuse rest run say seek set shrink sit
  slight soil speak stand stop suffer take talk think touch trifle vex waste withdraw`);

/** What "be" becomes after "if" and each subject: "if I be" is "if I am". */
export const BE_AFTER = new Map(
  pairs('i:am we:are thou:are ye:are you:are they:are he:is it:is there:is'),
);
