import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';

type Edits<State> = { params: object | undefined; changes: Partial<State> };

/**
 * Screen state that starts from the route's parameters. The user's changes
 * override it until another link replaces the parameters.
 */
export const useLinkedState = <State extends object>(
  createState: (params: object | undefined) => State,
): [State, (changes: Partial<State>) => void] => {
  const { params } = useRoute();
  const [edits, setEdits] = useState<Edits<State>>({ params, changes: {} });
  if (edits.params !== params) {
    setEdits({ params, changes: {} });
  }

  const updateState = useCallback(
    (changes: Partial<State>) =>
      setEdits(current => ({
        ...current,
        changes: { ...current.changes, ...changes },
      })),
    [],
  );

  return [{ ...createState(params), ...edits.changes }, updateState];
};
