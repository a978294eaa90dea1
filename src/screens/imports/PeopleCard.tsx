import { useState, type ReactElement } from 'react';
import type { ImportPreview } from '../../api/imports';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { MEMBER_SOURCE } from '../../components/members/MemberField';
import { Badge } from '../../components/ui/Badge';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import type { ImportState } from './useImport';

type Person = ImportPreview['people'][number];

export function PeopleCard({
  people,
  state,
}: {
  people: Person[];
  state: ImportState;
}): ReactElement {
  const [editedPerson, setEditedPerson] = useState<Person | null>(null);
  return (
    <Card>
      <CardHeader title="People" subtitle="Match each name to a member" />
      {people.map(person => (
        <ListRow
          key={person.name}
          title={person.name}
          subtitle={
            person.memberName ? `Matched to ${person.memberName}` : 'Added as an inactive member'
          }
          trailing={!person.memberId && <Badge label="New" tone="warning" />}
          hasChevron
          onPress={() => setEditedPerson(person)}
        />
      ))}
      {editedPerson && (
        <RecordPicker
          title={`Who is ${editedPerson.name}?`}
          source={MEMBER_SOURCE}
          selectedId={editedPerson.memberId}
          noneLabel="Add as an inactive member"
          onSelect={member =>
            state.changeChoices({
              people: { ...state.choices.people, [editedPerson.name]: member?.id ?? null },
            })
          }
          onClose={() => setEditedPerson(null)}
        />
      )}
    </Card>
  );
}
