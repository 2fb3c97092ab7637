import { updateSettings } from '@/storage/settings';
import { reportingFailure } from './notices';

export const changeSettings = reportingFailure(updateSettings);
