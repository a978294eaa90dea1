import type { ReactElement } from 'react';
import { getTaskCommentListQuery } from '../../api/taskComments';
import type { Task } from '../../api/tasks';
import { QueryView } from '../../components/states/QueryView';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

export function CommentsCard({ task }: { task: Task }): ReactElement {
  const { tw } = useTheme();
  const query = usePagedQuery(getTaskCommentListQuery(task.id));
  return (
    <Card>
      <CardHeader
        title="Comments"
        subtitle={task.shared ? 'The customer can read these' : 'Only your team can read these'}
      />
      <CommentComposer taskId={task.id} />
      <QueryView query={query} subject="the comments" skeletonRowCount={1}>
        {comments => comments.map(comment => <CommentRow key={comment.id} comment={comment} />)}
      </QueryView>
      {query.hasMore && (
        <Button
          label="Show older comments"
          variant="link"
          onPress={query.loadMore}
          style={tw`rounded-none border-t border-border`}
        />
      )}
    </Card>
  );
}
