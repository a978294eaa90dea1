import type { AppFeature } from '../../types/feature';

export const productsFeature: AppFeature = {};
