import FilePen from 'lucide-react-native/icons/file-pen';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import type { Reference } from '../../components/forms/RecordField';
import { FooterTotal } from '../../components/lines/FooterTotal';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { MissingDataView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { joinParts } from '../../utils/text';
import { CreatorFields } from './CreatorFields';
import { useInvoiceCreator } from './useInvoiceCreator';
import { WorkCards } from './WorkCards';

interface InvoiceCreatorFormProps {
  initialAccount: Reference | null;
  initialProject: Reference | null;
}

export function InvoiceCreatorForm(props: InvoiceCreatorFormProps): ReactElement {
  const { tw } = useTheme();
  const { isWide, gap } = useLayout();
  const navigator = useNavigator();
  const { form, workQuery, lines } = useInvoiceCreator(props.initialAccount, props.initialProject);
  const { account, project, content } = form.values;
  const work = workQuery.data;
  const isEmptyInvoice = content === 'empty' || (work !== undefined && lines.length === 0);
  const hasLines = work !== undefined && lines.length > 0;
  const totalsCard = hasLines && (
    <Card style={tw`p-4`}>
      <TotalsSummary lines={lines} currency={work.currency} />
    </Card>
  );

  function renderPlaceholder(): ReactElement {
    if (content === 'empty') {
      const message = 'You add its lines in the next step. Time and costs stay uninvoiced.';
      return <StateMessage icon={FilePen} title="An empty invoice" message={message} />;
    }
    if (!account) {
      const message = project
        ? `${project.name} is an internal project, so it has no account to invoice.`
        : 'Its uninvoiced time, costs and fixed prices will show here.';
      return (
        <StateMessage icon={Timer} title="Choose an account" message={message}>
          <Button
            label="See who is ready to invoice"
            variant="link"
            onPress={() => navigator.replace('ReadyToInvoice', { until: form.values.until })}
          />
        </StateMessage>
      );
    }
    return <MissingDataView query={workQuery} subject="the uninvoiced work" />;
  }

  return (
    <FormScreen
      form={form}
      title="New invoice"
      subtitle={joinParts([account?.name, project?.name])}
      submitLabel={isEmptyInvoice ? 'Create empty invoice' : 'Create invoice'}
      footerContent={hasLines && <FooterTotal lines={lines} currency={work.currency} />}
    >
      <View style={[tw.style(isWide && 'flex-row items-start'), { gap }]}>
        <View style={[tw.style(isWide && 'w-85'), { gap }]}>
          <Card style={tw`gap-3.5 p-4`}>
            <CreatorFields work={work} />
          </Card>
          {isWide && totalsCard}
        </View>
        <View style={[tw.style(isWide && 'flex-1'), { gap }]}>
          {work && account && content === 'work' ? (
            <WorkCards work={work} />
          ) : (
            <Card>{renderPlaceholder()}</Card>
          )}
          {!isWide && totalsCard}
        </View>
      </View>
    </FormScreen>
  );
}
