import 'expo-router/entry';
import { canRestart } from './actions/restart';
import { keepOfflineCopy } from './device/offlineCopy';
import { listenInBackground } from './device/reminder';

listenInBackground();
keepOfflineCopy(canRestart);
