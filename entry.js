import 'expo-router/entry';
import { readAhead } from './actions/launchReads';
import { canRestart } from './actions/restart';
import { loadFonts } from './components/shell/fonts';
import { keepOfflineCopy } from './device/offlineCopy';
import { listenInBackground } from './device/reminder';

readAhead();
loadFonts();
listenInBackground();
keepOfflineCopy(canRestart);
