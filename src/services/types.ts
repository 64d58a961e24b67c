import type { CompoundMapComponent } from './CompoundMap';
import type { Connectivity } from './connectivity';
import type { DateTimePickerComponent } from './DateTimePicker';
import type { Display } from './display';
import type { Documents } from './documents';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Photos } from './photos';
import type { PushService } from './push';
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
  CompoundMap: CompoundMapComponent;
  connectivity: Connectivity;
  DateTimePicker: DateTimePickerComponent;
  display: Display;
  haptics: Haptics;
  links: Links;
  locale: Locale;
  photos: Photos;
  documents: Documents;
  push: PushService;
  scanner: Scanner;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}
