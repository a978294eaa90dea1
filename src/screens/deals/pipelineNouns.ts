/** What users call a pipeline's stages and cards. */
export const PIPELINE_NOUNS = {
  sales: { stage: 'stage', cards: 'deals' },
  project: { stage: 'status', cards: 'projects' },
} as const;
