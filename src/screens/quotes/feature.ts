import FileText from 'lucide-react-native/icons/file-text';
import { hasPermission } from '../../../server/src/domain/permissions.ts';
import { getQuoteListQuery, getQuoteSummaryQuery } from '../../api/quotes';
import { getQuoteTemplateListQuery } from '../../api/quoteTemplates';
import type { AppFeature } from '../../types/feature';
import { NewQuoteDialog } from './NewQuoteDialog';
import { QuoteDetailScreen } from './QuoteDetailScreen';
import { QuoteEditorScreen } from './QuoteEditorScreen';
import { QuotesScreen } from './QuotesScreen';
import { QuotesSection } from './QuotesSection';
import { QUOTE_VIEWS } from './quoteViews';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplatesPage } from './TemplatesPage';
import { usePendingQuoteCount } from './usePendingQuoteCount';

const permission = 'sales:read';

export const quotesFeature: AppFeature = {
  screens: [
    { name: 'Quotes', component: QuotesScreen, path: 'quotes', permission },
    { name: 'QuoteDetail', component: QuoteDetailScreen, path: 'quotes/:quoteId', permission },
    {
      name: 'QuoteEditor',
      component: QuoteEditorScreen,
      path: 'quote-editor',
      permission: 'sales:edit',
    },
    {
      name: 'QuoteTemplateEditor',
      component: TemplateEditorScreen,
      path: 'quote-template-editor',
      permission: 'settings:edit',
    },
  ],
  sidebarItems: [
    {
      route: 'Quotes',
      label: 'Quotes',
      icon: FileText,
      section: 'Sales',
      order: 40,
      permission,
      useBadgeCount: usePendingQuoteCount,
    },
  ],
  settingsItems: [
    {
      key: 'quoteTemplates',
      label: 'Quote templates',
      description: 'Cover letters and standard lines',
      icon: FileText,
      group: 'Sales and projects',
      component: TemplatesPage,
      order: 36,
      permission: 'settings:edit',
    },
  ],
  createActions: [
    { label: 'Quote', icon: FileText, dialog: NewQuoteDialog, order: 17, permission: 'sales:edit' },
  ],
  dealSections: [{ component: QuotesSection, order: 20, permission }],
  getPrefetchQueries: ({ member }) =>
    hasPermission(member.role, permission)
      ? [
          getQuoteListQuery({}),
          getQuoteListQuery(QUOTE_VIEWS.pending.filter),
          getQuoteSummaryQuery(),
          getQuoteTemplateListQuery(),
        ]
      : [],
};
