// Words that a stemmer cannot join: irregular forms, and today's words for what
// the library's older books call something else.
export const WORD_FAMILIES = `
affliction suffering
anger angry wrath
anxiety anxious worry
baptism baptize baptise
bible scripture
birth born
child children kids
christ jesus
creation create
death die died dying
devil satan
drunkenness drunk alcohol
election chosen
envy jealousy jealous
fear afraid scared
forgive forgiven forgave pardon
gossip talebearer
hatred hate
heathen pagan gentile
humility humble
idleness lazy laziness sloth sluggard
idolatry idol
liberality generous generosity
marriage marry married
obedience obey obedient
poor poverty
prayer pray
pride proud
prophecy prophesy
resurrection risen
riches wealth
saint christian believer
salvation save saved
spirit ghost
temptation tempt
thanksgiving gratitude thankful grateful
theft steal stole thief
wife wives
wisdom wise
woman women`
  .trim()
  .split('\n')
  .map(line => line.split(' '));
