import { useState, type ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import { formatNumber } from '../../utils/numbers';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_STEP = 50;

interface IncrementalListProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderItem(item: Item): ReactElement;
}

/** Mounts rows on demand, because a list inside the form's scroll view cannot be virtualized. */
export function IncrementalList<Item>(props: IncrementalListProps<Item>): ReactElement {
  const { items, renderItem } = props;
  const { tw } = useTheme();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          label={`Show more (${formatNumber(items.length - rowCount)} left)`}
          variant="link"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          style={tw`rounded-none border-t border-border`}
        />
      )}
    </>
  );
}
