import { type District, DISTRICTS, type Neighbourhood, NEIGHBOURHOODS } from './barcelona';
import { oneOf } from './rules';

/** An area is a district (`d01`–`d10`) or a neighbourhood (`n01`–`n73`). */
const areaNames = new Map([...DISTRICTS, ...NEIGHBOURHOODS].map(({ code, name }) => [code, name]));

export const neighbourhoodCode = oneOf(NEIGHBOURHOODS.map(({ code }) => code));
export const areaCode = oneOf([...areaNames.keys()]);

export function areaName(code: string): string {
  const name = areaNames.get(code) ?? code;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const findNeighbourhood = (code: string) =>
  NEIGHBOURHOODS.find((candidate) => candidate.code === code);

export const neighbourhoodsIn = (area: string) =>
  NEIGHBOURHOODS.filter(({ code, district }) => code === area || district === area);

/** Names in everyday use that the official list lacks, Spanish forms included. */
const otherNames: Record<string, string[]> = {
  d01: ['Ciudad Vieja'],
  d02: ['Ensanche'],
  d05: ['San Gervasio'],
  d09: ['San Andrés'],
  d10: ['San Martín'],
  n02: ['Barrio Gótico', 'Gothic Quarter'],
  n04: ['El Born', 'El Borne'],
  n07: ['Eixample Derecha', 'Ensanche Derecha'],
  n08: ['Eixample Izquierda', 'Ensanche Izquierda'],
  n09: ['Eixample Izquierda', 'Ensanche Izquierda'],
  n11: ['Pueblo Seco'],
  n67: ['Villa Olímpica'],
  n68: ['Pueblo Nuevo'],
};

const ABBREVIATIONS = new Map([
  ['st', 'sant'],
  ['sta', 'santa'],
]);

const FILLER_WORDS = new Set([
  'barri',
  'barrio',
  'el',
  'els',
  'la',
  'les',
  'los',
  'las',
  'l',
  'de',
  'del',
  'dels',
  'd',
  'en',
  'i',
  'y',
  'the',
]);

const foldedWords = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean);

/** The area's official or everyday name that the query finds, if any. */
function matchingName(code: string, query: string): string | undefined {
  const typed = foldedWords(query).map((word) => ABBREVIATIONS.get(word) ?? word);
  const meaningful = typed.filter((word) => !FILLER_WORDS.has(word));
  const wanted = meaningful.length > 0 ? meaningful : typed;
  // Joined, so that "poblesec" and "poble nou" find "Poble-sec" and "Poblenou".
  return [areaName(code), ...(otherNames[code] ?? [])].find((candidate) => {
    const letters = foldedWords(candidate).join('');
    return wanted.every((word) => letters.includes(word));
  });
}

/** Adds the everyday name when only that explains the match, as with "born". */
export function areaNameAsFound(code: string, query: string): string {
  const name = areaName(code);
  const found = matchingName(code, query) ?? name;
  return found === name ? name : `${name} (${found})`;
}

export type AreaGroup = { district: District; neighbourhoods: Neighbourhood[] };

/** Ignores accents, case, hyphens and articles. A district that matches brings all of its neighbourhoods. */
export function searchAreas(query: string): AreaGroup[] {
  return DISTRICTS.map((district) => ({
    district,
    neighbourhoods: neighbourhoodsIn(district.code).filter(
      ({ code }) => matchingName(district.code, query) ?? matchingName(code, query),
    ),
  })).filter(({ neighbourhoods }) => neighbourhoods.length > 0);
}
