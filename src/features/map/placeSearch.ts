import { collectMessages } from '@/i18n/resources';
import type { Place } from '@/services/map/types';
import { convertDigits, trimText } from '@/utils/text';

const BASE_LETTERS: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };
/** Accents, Arabic vowel marks, a decomposed hamza or madda, and the tatweel. */
const MARKS = /[\u0300-\u036f\u064b-\u0655\u0640]/g;

function splitWords(text: string): string[] {
  const letters = [...convertDigits(trimText(text)).toLowerCase().normalize('NFD').replace(MARKS, '')];
  return letters
    .map((letter) => BASE_LETTERS[letter] ?? letter)
    .join('')
    .split(/[\s·-]+/)
    .filter(Boolean);
}

/**
 * Returns the places whose name or category, in either language, contains each word of `text`.
 * Those that match whole words come first, so that B1 precedes B12.
 */
export function searchPlaces(places: Place[], text: string): Place[] {
  const queryWords = splitWords(text);
  const categoryNames = [collectMessages('en').map.categories, collectMessages('ar').map.categories];

  return places
    .map((place) => {
      const names = [...Object.values(place.names), ...categoryNames.map((labels) => labels[place.category])];
      return { place, words: splitWords(names.join(' ')) };
    })
    .filter(({ words }) => queryWords.every((queryWord) => words.some((word) => word.includes(queryWord))))
    .map(({ place, words }) => ({ place, score: queryWords.filter((queryWord) => words.includes(queryWord)).length }))
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}
