/* eslint-disable @typescript-eslint/no-require-imports -- Metro drops the other platform's branch only for require. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/start-in-browser');
else require('./start-on-phone');
