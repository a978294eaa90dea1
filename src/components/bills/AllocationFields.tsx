import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { Project } from '../../api/projects';
import { SwitchField } from '../forms/SwitchField';
import { ProjectField } from '../projects/ProjectField';
import type { BillValues } from './billForm';
import { OVERHEAD_LABEL } from './billLabels';

export function getAllocationValues(
  project: Project | null,
): Pick<BillValues, 'project' | 'accountName' | 'billable'> {
  return {
    project: project && { id: project.id, name: project.name },
    accountName: project?.accountName ?? null,
    billable: project?.billingType === 'hourly',
  };
}

/** Allocates the whole amount to one project. */
export function AllocationFields(): ReactElement {
  const { values, setValues } = useFormikContext<BillValues>();
  return (
    <>
      <ProjectField
        name="project"
        label="Project"
        noneLabel={OVERHEAD_LABEL}
        onChange={project => void setValues({ ...values, ...getAllocationValues(project) })}
      />
      {values.accountName ? (
        <SwitchField
          name="billable"
          label="Billable"
          hint={`Invoice it to ${values.accountName}`}
        />
      ) : null}
    </>
  );
}
