import 'expo-router/entry';
import { listenInBackground } from './device/reminder';

listenInBackground();
