/** Words that say nothing about which recipe is meant. */
const FILLER = new Set(
  `a an the and n or with without of in on for to my me some something i can eat what how make
   do is have use using im ive we got want need like please but that it from at any anything
   food foods product products tonight today weeknight takeaway takeout
   instead substitute alternative replacement swap version friendly
   keto ketogenic low carb carbs lowcarb lchf recipe recipes dish dishes meal meals prep idea ideas style
   easy simple best healthy homemade`.split(/\s+/),
);

/** Spellings of one word that are too far apart to pass as typos. */
const SPELLINGS = new Map([
  ['bbq', 'barbecu'],
  ['chilli', 'chili'],
  ['donut', 'doughnut'],
  ['macaroni', 'mac'],
  ['yoghurt', 'yogurt'],
  ['chook', 'chicken'],
  ['brekki', 'breakfast'],
  ['veggi', 'vegetabl'],
]);

const ONE_WORD = /^[a-z]+$/;

/** The words of folded text. "za'atar" is one word, and "stir-fry" is two. */
export function wordsOf(folded: string): string[] {
  if (ONE_WORD.test(folded)) return [folded];
  return folded.replace(/['’]/g, '').match(/[\p{L}\d]+/gu) ?? [];
}

export function isFiller(word: string): boolean {
  return FILLER.has(word);
}

/** What the forms of a word share: "berry" and "berries", "leaf" and "leaves", "mash" and "mashed". */
export function stemOf(word: string): string {
  let stem = word;
  if (stem.length > 3 && stem.endsWith('s')) {
    if (stem.endsWith('ves') && /(ea|oa|al)ves$/.test(stem)) stem = `${stem.slice(0, -3)}f`;
    else if (!stem.endsWith('ss') && !stem.endsWith('us')) stem = stem.slice(0, -1);
  }
  if (stem.length > 4 && stem.endsWith('ed') && !/[ei]ed$/.test(stem)) stem = stem.slice(0, -2);
  else if (stem.length > 3 && stem.endsWith('e')) stem = stem.slice(0, -1);
  else if (stem.length > 2 && stem.endsWith('y')) stem = `${stem.slice(0, -1)}i`;
  return SPELLINGS.get(stem) ?? stem;
}
