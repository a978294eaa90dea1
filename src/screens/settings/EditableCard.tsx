import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { Facts, type Fact } from '../../components/ui/Facts';
import { useTheme } from '../../context/theme';

interface EditableCardProps {
  title: string;
  subtitle?: string;
  facts: Fact[];
  editor: ComponentType<{ onClose(): void }>;
}

/** A group of settings with the button that opens their form. */
export function EditableCard({
  title,
  subtitle,
  facts,
  editor: Editor,
}: EditableCardProps): ReactElement {
  const { tw } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={tw`pt-1`}>
      <CardHeader
        title={title}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon={Pencil}
            label={`Edit ${title.toLowerCase()}`}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <View style={tw`px-4 pb-4 pt-1`}>
        <Facts facts={facts.map(({ label, value }) => ({ label, value: value || 'Not set' }))} />
      </View>
      {isEditing && <Editor onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
