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
    cistern: /[cz]istern|citerne|tank|behalter|reserv(e\b|oir)|bache|bluswaterkelder|^lwb$/,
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

// A location is ignored, so that an "Unterflurhydrant am Bach" is not read as open water.
const WHEREABOUTS = / (am|an der|bei|beim|neben|at|by|near|next to|pres|bij|naast) .*/;

/** The kind, status or type that a cell names in English, German, French, Dutch or OSM's tags. */
export function meaningOf(field, cell) {
  // "ÜH" is a pillar hydrant and "UH" an underground one, so here the accent counts.
  const words = plainWords(cell.normalize().replace(/^\s*(ü|ue)(?=f?h?(?![a-z]))/i, 'o')).replace(
    WHEREABOUTS,
    '',
  );
  return Object.keys(MEANINGS[field]).find((value) => MEANINGS[field][value].test(words));
}
