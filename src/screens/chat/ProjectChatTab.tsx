import type { ReactElement } from 'react';
import type { Project } from '../../api/projects';
import { ConversationCard } from './ConversationCard';

/** A project's channel has the project's id. */
export function ProjectChatTab({ project }: { project: Project }): ReactElement {
  return <ConversationCard channelId={project.id} />;
}
