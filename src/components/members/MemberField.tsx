import type { ReactElement } from 'react';
import { getMemberListQuery, type Member } from '../../api/members';
import { RecordField, type RecordFieldProps } from '../forms/RecordField';
import type { RecordSource } from '../forms/RecordPicker';

export const MEMBER_SOURCE: RecordSource<Member> = {
  subject: 'people',
  getQuery: search => getMemberListQuery({ active: 'true', search }),
  getLabel: member => member.name,
  getDescription: member => member.jobTitle,
};

export function MemberField(props: RecordFieldProps<Member>): ReactElement {
  return <RecordField source={MEMBER_SOURCE} {...props} />;
}
