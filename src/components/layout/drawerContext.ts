import { createRequiredContext } from '../../context/createRequiredContext';

export const [DrawerContext, useDrawer] = createRequiredContext<{ openDrawer(): void }>('Drawer');
