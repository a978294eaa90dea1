import { createContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const TOP_MARGIN = 16;

/** The frames of the surrounding form's fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface InvalidFieldScroll {
  invalidFields: Set<View>;
  /** For the view that holds the scroll view's content. */
  contentRef: RefObject<View | null>;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise(resolve => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the first invalid field whenever a submit ends. */
export function useInvalidFieldScroll(
  scrollViewRef: RefObject<{ scrollTo(options: { y: number }): void } | null>,
  isSubmitting: boolean,
): InvalidFieldScroll {
  const [invalidFields] = useState(() => new Set<View>());
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (isSubmitting || !content || invalidFields.size === 0) {
      return;
    }
    void Promise.all([...invalidFields].map(field => measureTop(field, content))).then(tops =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - TOP_MARGIN) }),
    );
  }, [isSubmitting, invalidFields, scrollViewRef]);

  return { invalidFields, contentRef };
}
