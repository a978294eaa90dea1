import type { RowErrorCode } from '../../domain/imports.ts';
import { formatInvoiceNumber } from '../../domain/invoices.ts';
import type { ImportFile } from './parsing/importFile.ts';
import type { ImportPlan } from './plan/plan.ts';
import type { ImportError, ImportPreview, ImportResult } from './schemas.ts';

const MAX_PREVIEW_ROW_COUNT = 10;
const MAX_LISTED_COUNT = 100;
const RELATED_TABLES = ['accounts', 'projects', 'stages', 'tasks', 'members'] as const;
const AMBIGUITY_CODES: RowErrorCode[] = ['ambiguous_date', 'ambiguous_number'];

function appendUpTo<Item>(list: Item[], items: Item[], maxLength: number): void {
  list.push(...items.slice(0, maxLength - list.length));
}

/** The counts and the first examples of an import's batches. */
export class ImportOutcome {
  private newCount = 0;
  private duplicateCount = 0;
  private invalidCount = 0;
  private readonly rows: ImportPreview['rows'] = [];
  private readonly errors: ImportError[] = [];
  /** Every unmapped field, and the first example of each ambiguity. */
  private readonly questions: ImportError[] = [];
  private readonly relatedRecords: ImportPreview['relatedRecords'];

  constructor(private readonly plan: ImportPlan) {
    const relatedTables = RELATED_TABLES.filter(type => type !== plan.options.kind);
    this.relatedRecords = relatedTables.map(type => ({ type, count: 0, names: [] }));
  }

  /** Whether a question or an unskipped error prevents the import. */
  isRefused(): boolean {
    return (
      this.questions.length > 0 || (this.invalidCount > 0 && !this.plan.options.skipInvalidRows)
    );
  }

  /** Call it while the plan holds the batch's rows. `errors` are in row order. */
  addBatch(rows: ImportPreview['rows'], errors: ImportError[]): void {
    const duplicateCount = rows.filter(row => row.isDuplicate).length;
    this.newCount += rows.length - duplicateCount;
    this.duplicateCount += duplicateCount;
    this.invalidCount += errors.length;
    appendUpTo(this.rows, rows, MAX_PREVIEW_ROW_COUNT);
    appendUpTo(this.errors, errors, MAX_LISTED_COUNT);

    for (const error of errors) {
      if (this.isNewQuestion(error)) {
        this.questions.push(error);
      }
    }
    for (const related of this.relatedRecords) {
      const names = this.plan.getRows(related.type).map(row => String(row.name ?? row.title));
      related.count += names.length;
      appendUpTo(related.names, names, MAX_LISTED_COUNT);
    }
  }

  buildResult({ columns, mapping }: ImportFile): ImportResult {
    const { rows, newCount, duplicateCount, invalidCount, questions, errors } = this;
    const { people, raisedCounter } = this.plan;
    return {
      createdCount: this.isRefused() ? 0 : newCount,
      skippedCount: this.isRefused() ? 0 : duplicateCount + invalidCount,
      errors,
      mapping,
      preview: {
        columns,
        rows,
        newCount,
        duplicateCount,
        invalidCount,
        questions,
        relatedRecords: this.relatedRecords.filter(({ count }) => count > 0),
        people: people.slice(0, MAX_LISTED_COUNT),
        nextInvoiceNumber: raisedCounter
          ? formatInvoiceNumber(raisedCounter.prefix, raisedCounter.nextValue)
          : null,
      },
    };
  }

  private isNewQuestion({ code }: ImportError): boolean {
    return AMBIGUITY_CODES.includes(code)
      ? this.questions.every(question => question.code !== code)
      : code === 'unmapped_field';
  }
}
