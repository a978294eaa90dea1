import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../ui/Button';

/** Opens the import of `kind`. Renders nothing for a member who may not import. */
export function ImportButton({ kind }: { kind: ImportKind }): ReactElement | null {
  const { can } = useSession();
  const navigator = useNavigator();
  if (!can('settings:edit')) {
    return null;
  }
  return (
    <Button
      label="Import from CSV"
      icon={FileUp}
      variant="link"
      onPress={() => navigator.navigate('Import', { kind })}
    />
  );
}
