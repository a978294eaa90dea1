import { useField } from 'formik';
import type { ReactElement } from 'react';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { getContactListQuery } from '../../api/contacts';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmailField } from '../forms/TextField';
import { Chip } from '../ui/Chip';
import { parseRecipients } from './sendForm';

const MAX_SUGGESTION_COUNT = 6;

/** Addresses as text, with the account's contacts as one-tap additions. */
export function RecipientsField(props: { name: string; accountId: string }): ReactElement {
  const { name, accountId } = props;
  const { tw } = useTheme();
  const [{ value }, , { setValue }] = useField<string>(name);
  const contacts = usePagedQuery(getContactListQuery({ accountId })).data ?? [];
  const emails = parseRecipients(value);
  const suggestions = contacts
    .filter(contact => contact.email && !emails.includes(contact.email))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={tw`gap-1`}>
      <EmailField name={name} label="To" hint="Separate several addresses with commas or spaces." />
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {suggestions.map(contact => (
          <Chip
            key={contact.id}
            icon={Plus}
            label={contact.name}
            onPress={() => void setValue([...emails, contact.email].join(', '))}
          />
        ))}
      </View>
    </View>
  );
}
