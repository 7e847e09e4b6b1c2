import { foldText } from '../search/normalize';

/** Each string lists the forms of one name, in English, Greek, Coptic or Egyptian Arabic. */
const NAME_SPELLINGS = [
  'abanoub abanob abanub apanoub',
  'abaskhiroun abaskhiron abaskharon abaskhayroun',
  'abraam abram abraham ibrahim',
  'andrew andrawes andraos',
  'antony anthony antonios antonius antonious',
  'arsenius arsenios arsany',
  'athanasius athanasios athanasious',
  'barsoum barsum parsoma',
  'basil basilius basilios',
  'catherine katherine',
  'cosmas kosmas cosman kozman qozman',
  'cyriacus kyriakos kiriakos',
  'cyril kyrillos kyrollos kirollos kirolos kerolos kirillos',
  'demian damian demianos',
  'demiana damiana dimiana demyana',
  'dioscorus dioscoros',
  'dometius domadius domadios',
  'elijah elias',
  'ephrem ephraem ephraim',
  'erini irene irini eirene',
  'gabriel ghobrial',
  'george girgis guirguis gerges georgios gawargios margirgis',
  'gregory gregorios',
  'haymanot himanot hemanot',
  'helena helen',
  'isidore isidorus isidoros',
  'john youhanna yohanna yoannis',
  'joseph youssef yousef yousab yusab',
  'julitta julietta',
  'justus yostus yostos',
  'karas karras',
  'macarius makarios macarios makarius maqar makar',
  'mark marcus markos morcos morkos',
  'mary maria mariam',
  'matthew mettaos matta',
  'maurice moris',
  'maximus maximos',
  'mercurius mercurios markorios philopater philopateer philopatir',
  'michael mikhail',
  'mina menas mena',
  'moses moussa musa',
  'nayrouz nairouz neyrouz nayruz',
  'nicaea nicea',
  'nofer nofr onuphrius',
  'pachomius pachom pachomios pakhom bakhomios',
  'paramoun paramon baramoun baramon',
  'paul boulos bola pavlos',
  'peter boutros botros petros',
  'pishoy bishoy bishoi pishoi beshoy',
  'raphael rafael',
  'rebecca refka rifka',
  'roweis rewais reweis ruwais',
  'seifein sefein sefain saifain sayfayn',
  'severus sawiros sawires',
  'shenouda shenoute shenoda shenuda',
  'simon simeon samaan',
  'stephen steven stephanos',
  'takla tekla tekle thecla',
  'theodore theodorus tadros tawadros',
  'theophany epiphany',
  'verena verina',
  'victor boctor boktor',
  'zacharias zechariah zachariah',
  'zeitoun zeitun zaytoun',
].map((spellings) => spellings.split(' '));

/** A pope's number can be typed as "VI", "6" or "sixth". */
const NUMERAL_SPELLINGS = [
  'i first',
  'ii second',
  'iii third',
  'iv fourth',
  'v fifth',
  'vi sixth',
  'vii seventh',
  'viii eighth',
  'ix ninth',
  'x tenth',
  'xi eleventh',
  'xii twelfth',
  'xiii thirteenth',
  'xiv fourteenth',
  'xv fifteenth',
  'xvi sixteenth',
  'xvii seventeenth',
  'xviii eighteenth',
  'xix nineteenth',
].map((spellings, index) => [...spellings.split(' '), String(index + 1)]);

const SPELLINGS_BY_WORD = new Map(
  [...NAME_SPELLINGS, ...NUMERAL_SPELLINGS].flatMap((spellings) =>
    spellings.map((word) => [word, spellings] as const),
  ),
);

/** Titles and connectives that people type although the listed name may lack them. */
const OPTIONAL_WORDS = new Set(
  [
    'st sts saint saints pope baba anba abba ava apa mar mari abouna fr father virgin holy',
    'the of and el al feast day',
    'قديس قديسه شهيد شهيده انبا بابا ابونا مار عيد',
  ].flatMap((words) => words.split(' ')),
);

/**
 * The folded words and numbers of `text`. Possessives, ordinal suffixes and the Arabic article are
 * dropped, and the title مار is separated from the names that it is often joined to.
 */
export function splitWords(text: string): string[] {
  const words = foldText(text)
    .replace(/'s\b|'/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/مار(جرجس|مينا|مرقس)/g, 'مار $1')
    .match(/\d+|[a-z]+|[\u0621-\u064a]+/g);
  return (words ?? []).map((word) => word.replace(/^ال(?=..)/, ''));
}

/** Includes `word` itself. */
export function listSpellings(word: string): string[] {
  return SPELLINGS_BY_WORD.get(word) ?? [word];
}

/** The terms that a result must match: those that are not titles, or all if every one is. */
export function selectRequiredTerms(terms: string[]): string[] {
  const requiredTerms = terms.filter((term) => !OPTIONAL_WORDS.has(term));
  return requiredTerms.length > 0 ? requiredTerms : terms;
}
