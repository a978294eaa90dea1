import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { MAX_LINE_COUNT } from '../../../server/src/domain/limits.ts';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { formatNumber } from '../../utils/numbers';
import type { LineValues } from './lineForm';

export interface LineOperations {
  /** Inserts `line` as a new line: with a key of its own and without an `id`. */
  insertLine(index: number, line: LineValues): void;
  replaceLine(line: LineValues): void;
  moveLine(line: LineValues, targetIndex: number): void;
  removeLine(line: LineValues): void;
}

function insertAt(lines: LineValues[], index: number, line: LineValues): LineValues[] {
  return [...lines.slice(0, index), line, ...lines.slice(index)];
}

function omitLine(lines: LineValues[], { key }: LineValues): LineValues[] {
  return lines.filter(line => line.key !== key);
}

/** Edits the form's `lines`. The result is stable while typing, so only that line renders again. */
export function useLineOperations(): LineOperations {
  const { values, setValues } = useFormikContext<{ lines: LineValues[] }>();
  const { createUuid } = useDeviceServices();
  const { showToast } = useFeedback();
  const isFull = values.lines.length >= MAX_LINE_COUNT;

  return useMemo(() => {
    function updateLines(update: (lines: LineValues[]) => LineValues[]): void {
      void setValues(current => ({ ...current, lines: update(current.lines) }));
    }

    return {
      insertLine(index, line) {
        if (isFull) {
          showToast(`A document can have at most ${formatNumber(MAX_LINE_COUNT)} lines.`, 'error');
          return;
        }
        const newLine = { ...line, key: createUuid(), id: undefined };
        updateLines(lines => insertAt(lines, index, newLine));
      },
      replaceLine: line =>
        updateLines(lines => lines.map(other => (other.key === line.key ? line : other))),
      moveLine: (line, targetIndex) =>
        updateLines(lines => insertAt(omitLine(lines, line), targetIndex, line)),
      removeLine: line => updateLines(lines => omitLine(lines, line)),
    };
  }, [setValues, createUuid, showToast, isFull]);
}
