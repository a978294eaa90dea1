import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { RouteParams } from '../types/navigation';

export type DrawerParams = Record<'Main', NavigatorScreenParams<RouteParams> | undefined>;

export const navigationRef = createNavigationContainerRef<DrawerParams>();
