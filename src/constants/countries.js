import COUNTRY_NAMES from 'countries-list/minimal/countries.en.min.json';

import { matchesQuery } from '@/utils/formatText';

export function getCountryName(countryCode) {
  return COUNTRY_NAMES[countryCode] ?? countryCode;
}

/** Returns the codes of the countries whose name or code matches `query`, best match first. */
export function searchCountries(query) {
  const text = query.trim().toUpperCase();
  const getMatchIndex = (code) => COUNTRY_NAMES[code].toUpperCase().indexOf(text);
  return Object.keys(COUNTRY_NAMES)
    .filter((code) => code === text || matchesQuery(COUNTRY_NAMES[code], query))
    .sort((first, second) => getMatchIndex(first) - getMatchIndex(second));
}
