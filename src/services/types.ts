import type { Connectivity } from './connectivity';
import type { DateTimePickerComponent } from './DateTimePicker';
import type { Display } from './display';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Scanner } from './scanner';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

export interface ServerAddresses {
  apiUrl: string;
  socketUrl: string;
}

/** What the app needs from the phone. The entry point chooses the implementations. */
export interface Services {
  server: ServerAddresses;
  connectivity: Connectivity;
  DateTimePicker: DateTimePickerComponent;
  display: Display;
  haptics: Haptics;
  links: Links;
  locale: Locale;
  scanner: Scanner;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}
