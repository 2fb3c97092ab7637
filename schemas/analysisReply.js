import { analysisSchema } from './analysis.js';

export const analysisReplySchema = analysisSchema.pick({ observations: true, plainWording: true });
