import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getInvitationListQuery } from '../../api/invitations';
import { getMemberListQuery } from '../../api/members';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { SectionCard } from '../../components/states/SectionCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SearchInput } from '../../components/ui/Input';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { InvitationFormDialog } from './InvitationFormDialog';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

const MEMBER_PAGE_SIZE = 50;

export function MembersPage(): ReactElement {
  const { tw } = useTheme();
  const { inputProps, search } = useSearch();
  const [isInviting, setIsInviting] = useState(false);
  const invitations = usePagedQuery(getInvitationListQuery());
  const members = usePagedQuery(getMemberListQuery({ search, limit: MEMBER_PAGE_SIZE }), {
    keepsPreviousData: true,
  });
  const showsInvitations = Boolean(invitations.data?.length || invitations.error);

  return (
    <ScrollPage isPane>
      {showsInvitations && (
        <SectionCard
          title="Invitations"
          query={invitations}
          emptyMessage="Nobody is waiting to join."
          renderItem={invitation => <InvitationRow invitation={invitation} />}
        />
      )}
      <Card>
        <View style={tw`flex-row items-center gap-3 p-3`}>
          <View style={tw`flex-1`}>
            <SearchInput placeholder="Search members" {...inputProps} />
          </View>
          <Button
            label="Invite"
            icon={UserPlus}
            variant="primary"
            onPress={() => setIsInviting(true)}
          />
        </View>
        <QueryView query={members} subject="members">
          {rows => rows.map(member => <MemberRow key={member.id} member={member} />)}
        </QueryView>
        {members.data?.length === 0 && (
          <Text color="secondary" style={tw`p-6 text-center`}>
            No member has that name.
          </Text>
        )}
        {members.hasMore && (
          <Button
            label="Show more"
            variant="link"
            onPress={members.loadMore}
            style={tw`rounded-none border-t border-border`}
          />
        )}
      </Card>
      {isInviting && <InvitationFormDialog onClose={() => setIsInviting(false)} />}
    </ScrollPage>
  );
}
