import { convertDigits } from './text';

/** Stops before a direction mark, and before the punctuation that ends its sentence. */
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>"\u200e\u200f]*[^\s<>"\u200e\u200f'.,;:!?)\]”»،؛؟]/;
/** A mobile number, an Alexandria landline or another landline, unless it starts like the date 05-02-2027. */
const EGYPTIAN_PHONE =
  /(?:\+20 ?|\b0)(?!\d-\d\d?-\d{4})(?:1(?:[ -]?\d){9}|3(?:[ -]?\d){7}|[24-9](?:[ -]?\d){8})(?!:?\d)/;
const INTERNATIONAL_PHONE = /\+\d(?:[ -]?\d){7,14}/;
const LINK = new RegExp(`(${WEB_ADDRESS.source})|${EGYPTIAN_PHONE.source}|${INTERNATIONAL_PHONE.source}`, 'gi');

export interface TextSegment {
  kind: 'plain' | 'web' | 'phone';
  text: string;
}

/** Splits `text` at its web addresses and phone numbers. The segments join into `text` again. */
export function splitAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  // convertDigits keeps each character's index.
  for (const match of convertDigits(text).matchAll(LINK)) {
    const [link, webAddress] = match;
    segments.push({ kind: 'plain', text: text.slice(offset, match.index) });
    offset = match.index + link.length;
    segments.push({ kind: webAddress ? 'web' : 'phone', text: text.slice(match.index, offset) });
  }
  return [...segments, { kind: 'plain', text: text.slice(offset) }];
}
