const STREET_TYPE =
  'st|street|ave?|avenue|rd|road|blvd|boulevard|dr|drive|ln|lane|way|pl|place|sq|square|ct|court|' +
  'hwy|highway|pkwy|parkway|pike|plaza|wharf|broadway';
const STATE =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|' +
  'UT|V[AT]|W[AIVY]';

/** `5 Elm St`, before a comma, a unit, a compass point or the end. */
const STREET = String.raw`\d[\d-]{0,8}[a-z]? (?:[^ ,]{1,20} ){0,4}(?:${STREET_TYPE})\.?(?=$|,| #| (?:suite|ste|unit|[nsew]{1,2})\b)`;
/** `Boston, MA 02110` at the end. */
const CITY = String.raw`[^,]{2,40}, (?:${STATE})(?: \d{5}(?:-\d{4})?)?(?:, (?:USA?|United States))?$`;

/**
 * The patterns that `readTextLine` applies to a normalized line. An unanchored one has bounded
 * repetition or consumes what it scans, so that its time is linear.
 */
export const TEXT_RULES = {
  /** `---` */
  divider: /^[-*_=~`–— ]*$/,
  /** `[7:42 PM] Sam: `, `1/8/27, 7:42 PM - Sam: ` */
  sender: /^(\[[^\]]{0,15}\d:\d\d[^\]]{0,20}\]|[\d/.]{6,10},? [\d:]{4,8}( [AP]M)? -) [^:]{1,40}: /,
  /** `- [ ]`, `•`, `> `, `2.)`, `1- `, `a) `, a keycap, emoji; but not `3.14 Pies` or `7-Eleven` */
  marker:
    /^(([-*] )?\[[ x]?\](?!\()|[-•‣·–—]|[+>](?= |$)|\*(?= |[^*]*$)|\(?\d{1,4}(\.?\)(?! \d{3}-)|[.:](?!\d)| ?[-–—](?= ))|\(?[a-z]\) |\d\uFE0F?\u20E3|([\u2190-\u2BFF\uD83C-\uD83E]|[\uDC00-\uDFFF]|\uFE0F|\u200D){1,40})/i,
  emoji: /[\u2600-\u27BF\uD83C-\uD83E]/,
  /** `[Pho 88](https://example.com)` */
  markdownLink: /!?\[([^[\]]{0,200})\] ?\(((?:[^()[\]]|\([^()]{0,100}\)){1,2000})\)/g,
  link: /\b(?:https?:\/\/|www\.|geo:(?=[-\d]))[^ <>]+/gi,
  /** `*Pho 88*`, `**Fancy:**`, `_Pho 88_`; but not `M*A*S*H` */
  emphasis: /(^| )([*_]{1,3})([^*_]{1,200})\2(?!\w)/g,
  /** `Check out Taco Norte on Yelp!` */
  recommendation: /^check out (.+?)( on (yelp|google maps|tripadvisor|opentable|resy))?[!.:]?$/i,
  /** `"Joe ""The Pie"" Pizza"`, as a spreadsheet of one column has it */
  quotedName: /^"((?:[^"]|""){1,200})"$/,
  /** `# Restaurants`, `Fancy:`, `Restaurant`, `Boston favorites` */
  heading:
    /^#{1,6} |^#{2,6}|:$|^(?=(restaurants?|places?|(restaurant )?names?|title|.{1,30} (ideas|options|places|spots|restaurants|favs|favou?rites|recs|to try))$)/i,
  /** `Where should we eat?`, `lmk!`, `I can do noon`, six words and a period, or ten words */
  sentence:
    /\?$|^(lmk|let me know|lol|idk|ok(ay)?|hi|hey( all| guys)?|thanks|thx|yes|sure|sounds good|sent from my \w+)\W*$|^((i|we)(['’][a-z]+| (am|are|can|could|have|should|think|vote|want|will))|let['’]?s) |^([^ ]+ ){5,8}[^ ]{4,}\.$|^([^ ]+ ){9}/i,
  /** The last row of a table of prices or votes */
  total: /^((sub|grand )?totals?|sum|average):?$/i,
  /** `spring rolls`, `Get the corn!`: the last word is in lower case, unlike a name's */
  lowerCaseEnd: /(^| )[a-z][^ ]*$/,
  /** `Options: `, `Dinner ideas: `, `How about ` */
  leadIn:
    /^([^:]{0,30} )?(options?|ideas?|choices|places|spots|restaurants|favou?rites|suggestions|recs|try|lunch|dinner|brunch|tonight): |^((how|what) about|we could (do|try|go to)) /i,
  /** The first word of `Italian: Giacomo's, Carmelina's` */
  groupLabel: /^[^:,]{1,30}: (?=[A-Z][^,]{0,40}(, [A-Z\d][^,]{0,40}){1,50}$)/,
  /** `Pho 88 - great broth`, `Pho 88: great broth`; but not inside parentheses */
  note: /(?: ?(?:--?|[–—]) |—| [|·] |: )(?![^()]{0,200}[^(:;]\))(.*)$/,
  /** `Pho 88 (cash only)` */
  parenthesizedNote: / \(([^()]{1,200})\)$/,
  /** `Taco Norte, 5 Elm St`, `Taco Norte at 5 Elm St`, `Taco Norte, Boston, MA` */
  address: new RegExp(`(?:,| at| @) (${STREET}.*)|, ((?:\\d[^,]{1,40}, )?${CITY})`, 'i'),
  /** Each part of `A, B; C`. `A (cheap, fast)` and `1,000 Degrees` are one part. */
  seriesPart: /(?:\([^()]{0,200}\)|,(?=\d{3})|[^,;，、])+/g,
  /** What follows the comma in `A, and B` */
  conjunction: /^ (and|or) /,
  /** The end of `A, B or C` */
  lastSeparator: / or /,

  // These lines describe the place above them.
  addressLine: new RegExp(`^(?:address|location): (.+)|^(${STREET}.*|\\d[^,]{1,40}, ${CITY})`, 'i'),
  /** The rest of an address: `Boston, MA 02110`, `United States` */
  cityLine: new RegExp(String.raw`^([^,]{2,40}, (?:${STATE}) [-\d]{5,10}|USA|United States)$`),
  categoryLine: /^(?:category|cuisine): (.+)/i,
  notesLine:
    /^(?:notes?|comments?): (.+)|^((?:phone|hours|price|rating): .+|\+?[\d(][-\d(). ]{9,})$/i,
  linkLabel: /^((web ?site|menu|link|url|maps?|google maps|directions|yelp):?)?$/i,
};
