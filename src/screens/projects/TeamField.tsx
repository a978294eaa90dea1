import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import type { Member } from '../../api/members';
import { useFieldState } from '../../components/forms/Field';
import type { Reference } from '../../components/forms/RecordField';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { MEMBER_SOURCE } from '../../components/members/MemberField';
import { Avatar } from '../../components/ui/Avatar';
import { Button, IconButton } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';

/** A card that edits a list of member references. */
export function TeamField({ name }: { name: string }): ReactElement {
  const { value: team, setValue } = useFieldState<Reference[]>(name);
  const [isPicking, setIsPicking] = useState(false);

  function addMember(member: Member | null): void {
    if (member && !team.some(({ id }) => id === member.id)) {
      setValue([...team, { id: member.id, name: member.name }]);
    }
  }

  return (
    <Card>
      <CardHeader
        title="Team"
        subtitle={team.length === 0 ? 'Nobody yet' : undefined}
        trailing={
          <Button
            label="Add person"
            icon={Plus}
            variant="link"
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {team.map(member => (
        <ListRow
          key={member.id}
          leading={<Avatar name={member.name} />}
          title={member.name}
          trailingControl={
            <IconButton
              icon={X}
              label={`Remove ${member.name}`}
              variant="plain"
              onPress={() => setValue(team.filter(({ id }) => id !== member.id))}
            />
          }
        />
      ))}
      {isPicking && (
        <RecordPicker
          title="Add to the team"
          source={MEMBER_SOURCE}
          onSelect={addMember}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
