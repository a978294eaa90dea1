import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { getPipelineSummaryQuery } from '../../api/deals';
import { getPipelineListQuery, type Pipeline } from '../../api/pipelines';
import { DealFormDialog } from '../../components/deals/DealFormDialog';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../types/navigation';
import type { PipelinesParams } from '../../types/routes/deals';
import { DealBoard } from './DealBoard';
import { DealList } from './DealList';
import { FirstDealPrompt } from './FirstDealPrompt';
import { PipelineToolbar } from './PipelineToolbar';
import { describeSummary, getListFilter, getViewFilter, PIPELINE_VIEWS } from './pipelineViews';

interface PipelinePageProps {
  pipelines: Pipeline[];
  pipeline: Pipeline;
  params: PipelinesParams;
  onChange(params: PipelinesParams): void;
}

function PipelinePage({ pipelines, pipeline, params, onChange }: PipelinePageProps): ReactElement {
  const { can, workspace } = useSession();
  const { isCompact } = useLayout();
  const [isCreating, setIsCreating] = useState(false);
  const { inputProps, search } = useSearch();
  const view = PIPELINE_VIEWS.find(name => name === params.view) ?? 'deals';
  const filter = getViewFilter(view, params, pipeline.id);
  const openFilter = getViewFilter('deals', params, pipeline.id);
  const { data: summary, dataUpdatedAt } = useApiQuery(getPipelineSummaryQuery(filter));
  const openSummary = useApiQuery(getPipelineSummaryQuery(openFilter)).data;
  const summaryText = summary ? describeSummary(view, summary, workspace.baseCurrency) : ' ';
  const exportAction = useListExportAction(
    'deals',
    view === 'deals' ? { ...filter, isLead: 'false' } : getListFilter(filter, search),
  );
  const createAction = can('sales:edit') && {
    label: view === 'leads' ? 'New lead' : 'New deal',
    icon: Plus,
    onPress: () => setIsCreating(true),
  };

  return (
    <Screen
      title="Pipelines"
      subtitle={summaryText}
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <FixedPage>
        <PipelineToolbar
          pipelines={pipelines}
          view={view}
          filter={filter}
          openSummary={openSummary}
          onChange={onChange}
        />
        {isCompact && <Text variant="caption">{summaryText}</Text>}
        {view === 'deals' ? (
          <FirstDealPrompt
            isBoardEmpty={summary?.dealCount === 0 && !params.ownerId}
            countedAt={dataUpdatedAt}
            createAction={createAction}
          >
            <DealBoard
              key={`${pipeline.id} ${params.stageId}`}
              pipeline={pipeline}
              summary={summary}
              ownerId={params.ownerId}
              initialStageId={params.stageId}
            />
          </FirstDealPrompt>
        ) : (
          <DealList
            key={view}
            view={view}
            filter={filter}
            search={search}
            searchInputProps={inputProps}
            createAction={createAction}
          />
        )}
      </FixedPage>
      {isCreating && (
        <DealFormDialog
          stageId={pipeline.stages[0]?.id}
          isLead={view === 'leads'}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

export function PipelinesScreen({ navigation, route }: ScreenProps<'Pipelines'>): ReactElement {
  const params = route.params ?? {};
  const query = usePagedQuery(getPipelineListQuery('sales'));
  const pipelines = query.data ?? [];
  const pipeline =
    pipelines.find(({ id }) => id === params.pipelineId) ??
    pipelines.find(({ stages }) => stages.some(({ id }) => id === params.stageId)) ??
    pipelines[0];

  if (!pipeline) {
    return (
      <Screen title="Pipelines">
        <MissingDataView query={query} subject="pipelines" />
      </Screen>
    );
  }
  return (
    <PipelinePage
      pipelines={pipelines}
      pipeline={pipeline}
      params={params}
      onChange={changes => navigation.setParams(changes)}
    />
  );
}
