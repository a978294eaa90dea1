import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { Project } from '../../api/projects';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useTheme } from '../../context/theme';
import { useContributions } from '../../hooks/useContributions';
import { useLayout } from '../../hooks/useLayout';

const Tabs = createBottomTabNavigator();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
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
  initialTabName: string | undefined;
}

export function ProjectTabs({ project, initialTabName }: ProjectTabsProps): ReactElement {
  const { tw } = useTheme();
  const { gap } = useLayout();
  const tabs = useContributions('projectTabs');
  const initialTab = tabs.find(tab => tab.name.toLowerCase() === initialTabName?.toLowerCase());
  return (
    <Tabs.Navigator
      initialRouteName={initialTab?.name}
      backBehavior="none"
      tabBar={renderTabBar}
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
