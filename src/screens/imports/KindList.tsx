import type { ReactElement } from 'react';
import { IMPORT_KINDS } from '../../../server/src/domain/imports.ts';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useNavigator } from '../../hooks/useNavigator';
import { KIND_DESCRIPTIONS } from './importKinds';

export function KindList(): ReactElement {
  const navigator = useNavigator();
  return (
    <Card>
      <CardHeader
        title="What would you like to import?"
        subtitle="You see a preview before anything is saved"
      />
      {IMPORT_KINDS.map(kind => {
        const { label, sources, icon } = KIND_DESCRIPTIONS[kind];
        return (
          <ListRow
            key={kind}
            leading={<IconTile icon={icon} size={36} />}
            title={label}
            subtitle={sources}
            hasChevron
            onPress={() => navigator.push('Import', { kind })}
          />
        );
      })}
    </Card>
  );
}
