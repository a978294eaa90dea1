import type { AppFeature } from '../../types/feature';
import { BoardTab } from './BoardTab';

export const boardsFeature: AppFeature = {
  projectTabs: [{ name: 'Board', component: BoardTab, order: 30 }],
};
