import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// require, because each root loads modules that the other platform cannot evaluate.
/* eslint-disable @typescript-eslint/no-require-imports */
registerRootComponent(Platform.OS === 'web' ? require('./BrowserRoot').BrowserRoot : require('./PhoneRoot').PhoneRoot);
