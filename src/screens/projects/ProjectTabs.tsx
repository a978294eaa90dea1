import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import type { Project } from '../../api/projects';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useTheme } from '../../context/theme';
import { useContributions } from '../../hooks/useContributions';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';

const Tabs = createBottomTabNavigator();

function TabBar(props: BottomTabBarProps & { requestedTabName?: string }): ReactElement {
  const { state, navigation, requestedTabName } = props;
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
      options={state.routeNames.map(name => ({ value: name, label: name }))}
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
  const requestedTab = tabs.find(tab => tab.name.toLowerCase() === tabName?.toLowerCase());
  return (
    <Tabs.Navigator
      initialRouteName={requestedTab?.name}
      backBehavior="none"
      tabBar={props => <TabBar {...props} requestedTabName={requestedTab?.name} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: 'top',
        sceneStyle: [tw`bg-background`, { paddingTop: gap }],
      }}
    >
      {tabs.map(({ name, component: Tab }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <Tab project={project} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
