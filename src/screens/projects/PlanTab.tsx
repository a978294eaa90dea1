import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../api/projects';
import { ScrollPage } from '../../components/layout/Page';
import { Columns } from '../../components/layout/Panes';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { Facts, type Fact } from '../../components/ui/Facts';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import { formatNumber, formatWholeMoney } from '../../utils/numbers';
import { PlanMetrics } from './PlanMetrics';
import { StageCard } from './StageCard';

function getProjectFacts(project: Project, baseCurrency: string): Fact[] {
  const { start, end, budgetHours, budgetCost, currency, rateToBase } = project;
  return [
    { label: 'Account', value: project.accountName },
    { label: 'Start', value: start && formatDate(start) },
    { label: 'End', value: end && formatDate(end) },
    { label: 'Hour budget', value: budgetHours && `${formatNumber(budgetHours)} h` },
    { label: 'Cost budget', value: budgetCost && formatWholeMoney(budgetCost, baseCurrency) },
    {
      label: 'Currency',
      value:
        currency === baseCurrency
          ? currency
          : `1 ${currency} = ${formatNumber(rateToBase, 6)} ${baseCurrency}`,
    },
  ];
}

export function PlanTab({ project }: { project: Project }): ReactElement {
  const { requirements, team } = project;
  const { tw } = useTheme();
  const { can, workspace } = useSession();
  const navigator = useNavigator();
  const editButton = can('projects:edit') && (
    <Button
      label="Edit plan"
      icon={Pencil}
      variant="link"
      onPress={() => navigator.navigate('ProjectForm', { projectId: project.id })}
    />
  );

  const main = (
    <>
      <Card>
        <CardHeader title="Requirements" trailing={editButton} />
        <View style={tw`px-4 pb-4`}>
          <Text selectable color={requirements ? 'primary' : 'secondary'}>
            {requirements || 'Nothing written down yet.'}
          </Text>
        </View>
        <View style={tw`border-t border-border p-4`}>
          <Facts facts={getProjectFacts(project, workspace.baseCurrency)} />
        </View>
      </Card>
      {can('projects:edit') && project.status === 'active' && <StageCard project={project} />}
    </>
  );
  const side = (
    <Card>
      <CardHeader title="Team" />
      {team.map(({ id, name, jobTitle }) => (
        <ListRow key={id} leading={<Avatar name={name} />} title={name} subtitle={jobTitle} />
      ))}
      {team.length === 0 && (
        <Text color="secondary" style={tw`px-4 pb-4`}>
          Nobody is on the team yet.
        </Text>
      )}
    </Card>
  );

  return (
    <ScrollPage isPane>
      <PlanMetrics project={project} />
      <Columns main={main} side={side} />
    </ScrollPage>
  );
}
