// Each book's names in English, Spanish and Swedish, without accents or spaces.
// A short form is listed only where it is not a name's own first three or more
// letters, or where several names share those and custom gives it to one book.
// A row that starts with # is for the books numbered 1, 2 and 3.
export const BOOK_TABLE = `
GEN | genesis ge gn | genesis ge gn | 1moseboken 1m
EXO | exodus ex exd | exodo ex | 2moseboken 2m
LEV | leviticus le lv | levitico lv | 3moseboken 3m
NUM | numbers nu nm nb | numeros nm | 4moseboken 4m
DEU | deuteronomy dt | deuteronomio dt | 5moseboken 5m
JOS | joshua jsh | josue | josua
JDG | judges jdg jdgs jg jgs | jueces jc | domarboken
RUT | ruth ru rth | rut rt | rut
#SA | samuel sm | samuel s sm | samuelsboken
#KI | kings kg kgs | reyes r ry | kungaboken konungaboken
#CH | chronicles | cronicas | kronikeboken
EZR | ezra | esdras | esra
NEH | nehemiah ne | nehemias ne | nehemja
EST | esther | ester | ester
JOB | job jb | job jb | job
PSA | psalms ps pss psm pslm | salmos sl | psaltaren psalmerna ps
PRO | proverbs pr prv | proverbios pr | ordspraksboken
ECC | ecclesiastes ec qoheleth | eclesiastes ec qohelet qo | predikaren
SNG | songofsolomon songofsongs songs canticles sos sng sg ss | cantares cantardeloscantares cnt ct | hogavisan hv
ISA | isaiah is | isaias is | jesaja
JER | jeremiah je jr | jeremias jr | jeremia
LAM | lamentations la | lamentaciones lm | klagovisorna
EZK | ezekiel ezk | ezequiel ez | hesekiel
DAN | daniel da dn | daniel dn | daniel
HOS | hosea ho | oseas os | hosea
JOL | joel jl jol | joel jl | joel
AMO | amos am | amos am | amos am
OBA | obadiah ob | abdias ab | obadja ob
JON | jonah jnh | jonas | jona
MIC | micah mi | miqueas mi | mika
NAM | nahum na nam | nahum na | nahum
HAB | habakkuk habbakuk | habacuc ha | habackuk
ZEP | zephaniah zp | sofonias so | sefanja
HAG | haggai hg | hageo ageo ag | haggai haggaj
ZEC | zechariah zc | zacarias za | sakarja
MAL | malachi ml | malaquias ml | malaki
MAT | matthew mathew mt | mateo mt | matteusevangeliet
MRK | mark mk mr mrk | marcos mc mr | markusevangeliet
LUK | luke lk lu | lucas lc | lukasevangeliet
JHN | john jn jh jhn | juan jn | johannesevangeliet
ACT | actsoftheapostles ac | hechosdelosapostoles hch hc | apostlagarningarna apg
ROM | romans ro rm | romanos ro rm | romarbrevet
#CO | corinthians | corintios | korintierbrevet korinthierbrevet
GAL | galatians ga | galatas ga | galaterbrevet
EPH | ephesians ep | efesios ef | efesierbrevet ef
PHP | philippians phillipians philipians phil php pp | filipenses fil flp | filipperbrevet fil
COL | colossians collosians | colosenses | kolosserbrevet
#TH | thessalonians | tesalonicenses ts | tessalonikerbrevet thessalonikerbrevet
#TI | timothy tm | timoteo tm | timoteusbrevet timotheosbrevet
TIT | titus | tito tt | titusbrevet
PHM | philemon phlm phm | filemon flm | filemonbrevet
HEB | hebrews | hebreos hb he | hebreerbrevet
JAS | james ja jas jm | santiago st stg stgo | jakobsbrevet
#PE | peter pt | pedro p | petrusbrevet
#JN | john jn jh jhn | juan jn | johannesbrevet
JUD | jude jd | judas jds | judasbrevet
REV | revelations re rv apocalypse | apocalipsis ap | uppenbarelseboken`;
