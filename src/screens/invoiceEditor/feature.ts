import type { AppFeature } from '../../types/feature';

export const invoiceEditorFeature: AppFeature = {};
