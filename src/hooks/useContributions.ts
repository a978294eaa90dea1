import { useMemo } from 'react';
import { useFeatures } from '../context/features';
import { useSession } from '../context/session';
import type { Contributions } from '../types/feature';

type ContributionLists = { [Name in keyof Contributions]?: Contributions[Name][] };

/** Every feature's entries of one list that the member may use, in order. */
export function useContributions<Name extends keyof Contributions>(
  name: Name,
): Contributions[Name][] {
  const features: ContributionLists[] = useFeatures();
  const { can } = useSession();
  return useMemo(
    () =>
      features
        .flatMap((feature): Contributions[Name][] => feature[name] ?? [])
        .filter(({ permission }) => !permission || can(permission))
        .sort((first, second) => first.order - second.order),
    [features, name, can],
  );
}
