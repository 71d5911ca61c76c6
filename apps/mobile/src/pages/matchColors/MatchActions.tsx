import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useSettings } from '../../contexts/StoreContext';
import { useGoBack } from '../../navigation/useGoBack';
import type { MatchDraft } from './useMatchDraft';

interface MatchActionsProps {
  draft: MatchDraft;
  hasLists: boolean;
}

/** The main button is the next step: choose the lists, find, save, leave. */
export function MatchActions({ draft, hasLists }: MatchActionsProps): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { isMatchingOwnedThreads } = useSettings();

  if (draft.isComplete) {
    return draft.hasUnsavedChanges ? (
      <Button label="Save matches" onPress={draft.saveMatches} />
    ) : (
      <Button label="Done" onPress={goBack} />
    );
  }
  return (
    <>
      {hasLists ? (
        <Button label="Find matches" onPress={draft.findMatches} />
      ) : isMatchingOwnedThreads ? (
        <Button label="Add my threads" onPress={() => navigation.navigate('OwnedThreads')} />
      ) : (
        <Button label="Choose charts" onPress={() => navigation.navigate('ChartPicker')} />
      )}
      {draft.hasUnsavedChanges && (
        <Button label="Save matches" variant="plain" onPress={draft.saveMatches} />
      )}
    </>
  );
}
