import type { ReactElement } from 'react';
import { ScrollPage } from '../../components/layout/Page';
import { KindList } from './KindList';

export function ImportSettingsPage(): ReactElement {
  return (
    <ScrollPage isPane>
      <KindList />
    </ScrollPage>
  );
}
