import type { ReactElement } from 'react';
import { object } from 'yup';
import { getOpenWorkQuery, updateMember, type Member } from '../../api/members';
import { FormDialog } from '../../components/forms/FormDialog';
import { createReferenceRule } from '../../components/forms/RecordField';
import { MemberField } from '../../components/members/MemberField';
import { QueryView } from '../../components/states/QueryView';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { Schemas } from '../../types/api';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

function describeOpenWork({ dealCount, taskCount }: Schemas['OpenWork']): string {
  return joinParts(
    [
      dealCount > 0 && formatCount(dealCount, 'open deal'),
      taskCount > 0 && formatCount(taskCount, 'open task'),
    ],
    ' and ',
  );
}

interface DeactivationDialogProps {
  member: Member;
  onClose(): void;
}

export function DeactivationDialog({ member, onClose }: DeactivationDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const openWork = useApiQuery(getOpenWorkQuery(member.id));
  const form = useForm({
    initialValues: { successor: null },
    schema: object({
      successor: createReferenceRule().test(
        'other-member',
        'Choose someone else.',
        successor => successor?.id !== member.id,
      ),
    }),
    async onSubmit({ successor }) {
      await sendRequest(updateMember(member.id, { active: false, reassignToId: successor?.id }));
      showToast(`${member.name} deactivated`);
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={`Deactivate ${member.name}?`}
      submitLabel="Deactivate"
      width={460}
      onClose={onClose}
    >
      <Text>
        They are signed out everywhere and their timer stops. Their hours stay in your reports, and
        you can reactivate them later.
      </Text>
      <QueryView query={openWork} subject="their open work" skeletonRowCount={1}>
        {work =>
          work.dealCount + work.taskCount > 0 && (
            <MemberField
              name="successor"
              label={`Hand ${describeOpenWork(work)} to`}
              hint={work.dealCount > 0 ? 'Deals need a manager or a salesperson.' : undefined}
              noneLabel="Leave with them"
            />
          )
        }
      </QueryView>
    </FormDialog>
  );
}
