import cities from '../../../assets/schools/cities.json';
import { normalizeText } from '../text/textInput';
import { getDistanceKilometers, type Coordinates } from './coordinates';

export interface LocalizedName {
  en: string;
  zh: string;
}

export interface School {
  name: LocalizedName;
  cityName: LocalizedName;
  coordinates: Coordinates;
}

export const SCHOOLS: School[] = cities.flatMap(
  ({ name: cityName, latitude, longitude, schools }) =>
    schools.map((name) => ({ name, cityName, coordinates: { latitude, longitude } })),
);

/** Finds the listed school with exactly this name in either language. */
export function findSchool(name: string): School | undefined {
  const normalizedName = normalizeText(name);
  return SCHOOLS.find((school) =>
    [school.name.en, school.name.zh].some((listed) => normalizeText(listed) === normalizedName),
  );
}

/**
 * Returns the value that a profile stores for a typed name. A listed school is stored by its
 * English name, so that classmates match whichever language they typed it in.
 */
export function getStoredSchoolName(typedName: string): string {
  return findSchool(typedName)?.name.en ?? typedName;
}

function matchesWords(school: School, words: string[]): boolean {
  const { name, cityName } = school;
  const searchText = normalizeText(`${name.en} ${name.zh} ${cityName.en} ${cityName.zh}`);
  return words.every((word) => searchText.includes(word));
}

/**
 * Lists the schools whose name or city contains every word of `query`, nearest to `origin` first.
 * Without a query or an origin there is nothing to suggest.
 */
export function suggestSchools(query: string, origin: Coordinates | null): School[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const matchingSchools = SCHOOLS.filter((school) => matchesWords(school, words));
  if (origin === null) {
    return words.length > 0 ? matchingSchools : [];
  }
  return matchingSchools
    .map((school) => ({ school, distance: getDistanceKilometers(origin, school.coordinates) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ school }) => school);
}
