import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DealFilter, PipelineSummary } from '../../api/deals';
import type { Pipeline } from '../../api/pipelines';
import { PickerButton } from '../../components/forms/PickerButton';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { SelectDialog } from '../../components/forms/SelectField';
import { MEMBER_SOURCE } from '../../components/members/MemberField';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { PipelinesParams, PipelineView } from '../../types/routes/deals';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';

interface PipelineToolbarProps {
  pipelines: Pipeline[];
  view: PipelineView;
  filter: DealFilter;
  /** Of the open deals, whatever the view. */
  openSummary: PipelineSummary | undefined;
  onChange(params: PipelinesParams): void;
}

export function PipelineToolbar(props: PipelineToolbarProps): ReactElement {
  const { pipelines, view, filter, openSummary, onChange } = props;
  const { pipelineId, ownerId, closedMonth } = filter;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const [openPicker, setOpenPicker] = useState<'pipeline' | 'owner' | null>(null);
  const members = usePagedQuery(MEMBER_SOURCE.getQuery(''));
  const ownerName = members.data?.find(({ id }) => id === ownerId)?.name ?? 'One owner';

  const viewOptions = [
    { value: 'deals', label: joinParts(['Deals', openSummary?.dealCount.toString()], ' ') },
    { value: 'leads', label: joinParts(['Leads', openSummary?.leadCount.toString()], ' ') },
    { value: 'won', label: 'Won' },
    { value: 'lost', label: 'Lost' },
  ] as const;
  const viewChips = (
    <View style={tw.style('flex-row gap-2', !isCompact && 'flex-1')}>
      <ChipGroup
        label="View"
        options={viewOptions}
        value={view}
        onChange={newView => onChange({ view: newView })}
      />
      {closedMonth ? (
        <Chip
          label={formatDate(closedMonth, 'MMM yyyy')}
          icon={X}
          isSelected
          onPress={() => onChange({ closedMonth: undefined })}
        />
      ) : null}
    </View>
  );

  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw.style(isCompact ? 'flex-1' : 'min-w-40 max-w-56')}>
          <PickerButton
            label="Pipeline"
            text={pipelines.find(({ id }) => id === pipelineId)?.name ?? 'All pipelines'}
            onPress={() => setOpenPicker('pipeline')}
          />
        </View>
        {!isCompact && viewChips}
        <View style={tw`max-w-48`}>
          <Chip
            label={ownerId ? ownerName : 'All owners'}
            icon={UserRound}
            isSelected={Boolean(ownerId)}
            onPress={() => setOpenPicker('owner')}
          />
        </View>
      </View>
      {isCompact && viewChips}
      {openPicker === 'pipeline' && (
        <SelectDialog
          title="Pipeline"
          options={pipelines.map(({ id, name }) => ({ value: id, label: name }))}
          value={pipelineId ?? ''}
          onSelect={id => onChange({ pipelineId: id, stageId: undefined })}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'owner' && (
        <RecordPicker
          title="Owner"
          source={MEMBER_SOURCE}
          selectedId={ownerId}
          noneLabel="All owners"
          onSelect={owner => onChange({ ownerId: owner?.id })}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </View>
  );
}
