import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getQuoteWatermark } from '../../../server/src/domain/quotes.ts';
import type { Quote } from '../../api/quotes';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { QuoteContent, type QuoteContentProps } from './QuoteContent';
import { Watermark } from './Watermark';

type Party = Pick<Quote['buyer'], 'name' | 'street' | 'postalCode' | 'city' | 'vatId'>;

export interface QuotePreview extends QuoteContentProps, Pick<Quote, 'status' | 'validUntil'> {
  /** Undefined before the first save. */
  number: string | undefined;
  seller: Party;
  buyer: Party;
}

function PartyBlock({ heading, party }: { heading: string; party: Party }): ReactElement {
  const { name, street, postalCode, city, vatId } = party;
  const { tw } = useTheme();
  const details = joinParts(
    [street, joinParts([postalCode, city], ' '), vatId && `VAT ID ${vatId}`],
    '\n',
  );
  return (
    <View style={tw`min-w-36 flex-1 gap-0.5`}>
      <Text variant="overline">{heading}</Text>
      <Text variant="strong">{name}</Text>
      {details ? <Text color="secondary">{details}</Text> : null}
    </View>
  );
}

/** The quote as the customer reads it. */
export function QuotePreviewDialog(props: { quote: QuotePreview; onClose(): void }): ReactElement {
  const { quote, onClose } = props;
  const { tw } = useTheme();
  const watermark = getQuoteWatermark(quote.status);
  return (
    <Dialog title="Preview" width={760} onClose={onClose}>
      <View style={tw`gap-5 overflow-hidden`}>
        <View style={tw`flex-row items-center justify-between gap-4 border-b-2 border-accent pb-4`}>
          <Text variant="heading" style={tw`flex-1`}>
            {quote.seller.name}
          </Text>
          <Text variant="title">{joinParts(['Quote', quote.number], ' ')}</Text>
        </View>
        <View style={tw`flex-row flex-wrap gap-4`}>
          <PartyBlock heading="From" party={quote.seller} />
          <PartyBlock heading="To" party={quote.buyer} />
          <View style={tw`min-w-36 flex-1 gap-0.5`}>
            <Text variant="overline">Valid until</Text>
            <Text variant="strong">{formatDate(quote.validUntil)}</Text>
          </View>
        </View>
        <QuoteContent {...quote} />
        {watermark ? <Watermark text={watermark} /> : null}
      </View>
    </Dialog>
  );
}
