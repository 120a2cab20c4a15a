import { foldText, mergeUmlautSpellings } from '../text.js';

/** Lower-case words without accents or punctuation, so that spellings of one term compare equal. */
export const plainWords = (text) =>
  mergeUmlautSpellings(foldText(text))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

// The first pattern that fits wins, so negations stand before the words that they contain.
// Patterns are spelled as `plainWords` leaves them: "ü" and "ue" are both "u".
const MEANINGS = {
  kind: {
    cistern: /[cz]istern|citerne|tanks?\b|behalter|reserv(e\b|oir)|bache|bluswaterkelder|^lwb$/,
    open_water:
      /open ?water|suction|\boffen(e[nrs]?)?\b|gewasser|teich|weiher|saugstelle|\bsee$|\b(pond|lake|river|stream|canal|bach|fluss|etang|mare|riviere|lac|vijver|sloot|pena)\b|(plan|cours) d eau|naturel|aspiration/,
    underground:
      /under ?gro|below ground|unter ?(flur|irdisch)|ondergronds|souterrain|enterre|bouche|^(uh|uf|ufh|bi|obk|flush)(\b|\d)|^u($| ?(\d|dn|h\b|hydr|flur))/,
    pillar:
      /pillar|above ?ground|barrel|[ou]ber ?(flur|irdisch)|bovengronds|poteau|borne|aerien|^(oh|of|ofh|pi|bbk|post)(\b|\d)|^o($| ?(\d|dn|h\b|hydr|flur))/,
  },
  status: {
    unknown:
      /^(unknown|unbekannt|inconnu|onbekend|n a|k a|ungepruft|(not|nicht) (tested|inspected|gepruft))$/,
    ok: /^(no|not|ohne|keine?|nicht|sans|non|pas|geen|niet) (defe[ck]t\w*|mangel|defauts?|gebreken|broken|damaged|faulty|kaputt|kapot|gesperrt|en panne)( (found|festgestellt))?$|^(ok|okay|good|gut|bon|god|i ?o|acti(ve|f|ef)|aktiv|working|operational|operationn?ee?l|operable|available|functional|fonctionnel|disponible|conforme|intakt|funktionsfahig|(einsatz|betriebs)bereit|beschikbaar|(in|en) (service|use|betrieb|ordnung|orde|gebruik|bedrijf|dienst))$/,
    defect:
      /defe[ck]t|broken|damaged|faulty|kaputt|kapot|gesperrt|stillgelegt|abandon|panne|^(out of|ausser|hors|buiten) |^(not|nicht|non|niet) (ok|in|working|oper|avail|funkt|einsatz|betrieb|fonct|conforme|disp|beschik)|^(hs|oos|n ?i ?o)$|^(in|un)(a[ck]ti|oper|avail|disp)/,
  },
  type: {
    other: /^(other|sonstige.?|autre|overig)$/,
    school:
      /school|schule|ecole|college|lycee|gymnasium|universit|kindergarten|kita|creche|childcare/,
    hospital:
      /hospital|hopital|spital|krankenhaus|[ck]lini[ckq]|kliniek|ziekenhuis|nursing|pflegeheim/,
    industry: /industr|factory|fabrie?k|usine|warehouse|lager|gewerbe|entrepot|works|plant/,
    site: /\bsite\b|gelande|anlage|terr[ae]in|platz/,
    building: /building|gebaude|haus|batiment|immeuble|gebouw|house|apartments|office|fire station/,
  },
};

const WHEREABOUTS =
  / (am|an der|bei|beim|neben|vor|hinter|gegenuber|at|by|near|next to|opposite|behind|pres|bij|naast) .*/;
const STREETS =
  /\w+ (road|rd|street|st|lane|ln|avenu|ave|drive|dr|way|court|strasse|str|weg)\b|\w+(strasse|str|weg|gasse|platz|allee|straat|laan)\b|\b(ru|chemin|route|avenu|place) d.*/g;
const HYDRANT = /hydrant|brandkraan|barrel|pillar|poteau|bouche|borne|^([uo]f?h?|[bp]i)(\b|\d)/;
const SUCTION = /aspiration|suction|saug/;
const NO_LONGER =
  /repariert|\brepare\b|repaired|behoben|beseitigt|fixed|replaced|erneurt|getauscht|herstel|\b(war|was|etait|wieder|again)\b|\b(jetzt|now|nun|nu|maintenant) (ok|i o|in|en|good|working)\b|\b(no|not|ohne|keine?|nicht|sans|non|pas|geen|niet)( mehr| longer)? (defe[ck]t|broken|damaged|faulty|kaputt|kapot|gesperrt)|(defe[ck]t|broken|kaputt).* (ok|i o)$/;
const WHEN_TESTED =
  /( (am|bei|der|letzte[nr]|prufung|gepruft|at|on|last|inspection|test|tested|\d+))+$/;

const allMeanings = (field, words) =>
  Object.keys(MEANINGS[field]).filter((value) => MEANINGS[field][value].test(words));

/** A cell often says where the hydrant is too, and "Lake Road" must not make it open water. */
function kindOf(cell) {
  // "ÜH" is a pillar hydrant and "UH" an underground one, so here the accent counts.
  const spelled = cell.normalize().replace(/^\s*(ü|ue)(?=f?h?(?![a-z]))/i, 'o');
  const words = plainWords(spelled).replace(WHEREABOUTS, '');
  const fitting = (kinds, text) => kinds.filter((kind) => MEANINGS.kind[kind].test(text));
  const builds = fitting(['underground', 'pillar'], words);
  const [water] = fitting(['cistern', 'open_water'], words.replace(STREETS, ''));
  if (water && SUCTION.test(words)) return water;
  if (!water || HYDRANT.test(words)) return builds.length === 1 ? builds[0] : undefined;
  if (!builds.length) return water;
  // "Underground tank" and "Tank, underground" are cisterns. "Underground, tank farm" may not be.
  const leads = MEANINGS.kind.cistern.test(plainWords(cell.split(/[,;(/]| [-–] /)[0]));
  return leads ? 'cistern' : undefined;
}

/** The whole cell counts. One that tells of a defect and of its end is for the admin to judge. */
function statusOf(cell) {
  const words = plainWords(cell);
  const [status] = [words, words.replace(WHEN_TESTED, '')].flatMap((text) =>
    allMeanings('status', text),
  );
  return status === 'defect' && NO_LONGER.test(words) ? undefined : status;
}

const typeOf = (cell) =>
  allMeanings(
    'type',
    plainWords(cell)
      .replace(WHEREABOUTS, '')
      .replace(/ .*/, (rest) => rest.replace(STREETS, '')),
  )[0];

const READERS = { kind: kindOf, status: statusOf, type: typeOf };
const LONGEST_CELL = 300;

/** The kind, status or type that a cell names in English, German, French, Dutch or OSM's tags. */
export const meaningOf = (field, cell) =>
  cell.length > LONGEST_CELL ? undefined : READERS[field](cell);
