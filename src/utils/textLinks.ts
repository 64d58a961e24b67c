import { convertDigits } from './text';

/** Stops before the punctuation that ends its sentence. */
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>"]*[^\s<>"'.,;:!?)\]”»،؛؟]/;
/** A mobile number or a landline. The exact lengths keep dates, times and amounts from matching. */
const EGYPTIAN_PHONE = /(?:\+20 ?|\b0)(?:1(?:[ -]?\d){9}|[2-9](?:[ -]?\d){7,8})(?!:?\d)/;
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
