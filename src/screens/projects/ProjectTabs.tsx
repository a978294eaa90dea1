import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import type { Project } from '../../api/projects';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useTheme } from '../../context/theme';
import { useContributions } from '../../hooks/useContributions';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';

const Tabs = createBottomTabNavigator();

/** Lower case, so that navigating to a screen such as `Time` from a tab does not match a tab. */
function getTabRouteName(tabName: string): string {
  return tabName.toLowerCase();
}

function TabBar(props: BottomTabBarProps & { requestedTabName?: string }): ReactElement {
  const { state, descriptors, navigation, requestedTabName } = props;
  const stackNavigator = useNavigator();

  // The route's tab parameter is cleared once applied, so the navigator alone holds the open tab.
  useEffect(() => {
    if (requestedTabName) {
      navigation.navigate(requestedTabName);
      stackNavigator.setParams({ tab: undefined });
    }
  }, [requestedTabName, navigation, stackNavigator]);

  return (
    <SegmentedControl
      label="Project sections"
      options={state.routes.map(({ key, name }) => ({
        value: name,
        label: descriptors[key]?.options.title ?? name,
      }))}
      value={state.routeNames[state.index] ?? ''}
      onChange={name => navigation.navigate(name)}
    />
  );
}

interface ProjectTabsProps {
  project: Project;
  tabName: string | undefined;
}

export function ProjectTabs({ project, tabName }: ProjectTabsProps): ReactElement {
  const { tw } = useTheme();
  const { gap } = useLayout();
  const tabs = useContributions('projectTabs');
  const requestedRouteName = tabs
    .map(tab => getTabRouteName(tab.name))
    .find(name => name === getTabRouteName(tabName ?? ''));
  return (
    <Tabs.Navigator
      initialRouteName={requestedRouteName}
      backBehavior="none"
      tabBar={props => <TabBar {...props} requestedTabName={requestedRouteName} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: 'top',
        sceneStyle: [tw`bg-background`, { paddingTop: gap }],
      }}
    >
      {tabs.map(({ name, component: Tab }) => (
        <Tabs.Screen key={name} name={getTabRouteName(name)} options={{ title: name }}>
          {() => <Tab project={project} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
