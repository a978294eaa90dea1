import type { AppFeature } from '../types/feature';
import { createRequiredContext } from './createRequiredContext';

export const [FeaturesContext, useFeatures] = createRequiredContext<AppFeature[]>('Features');
