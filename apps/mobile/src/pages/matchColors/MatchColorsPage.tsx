import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssumedColorsBanner } from '../../components/AssumedColorsBanner';
import { Button } from '../../components/Button';
import { CardSectionList } from '../../components/CardSectionList';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/screen/Screen';
import { SectionNote } from '../../components/Section';
import { spacing } from '../../theme/metrics';
import { MatchActions } from './MatchActions';
import { MatchIntroduction } from './MatchIntroduction';
import { MatchRow } from './MatchRow';
import { MatchSourcePicker } from './MatchSourcePicker';
import { useMatchDraft } from './useMatchDraft';
import { useMatchLists } from './useMatchLists';

const MATCH_NOTE = 'The lower the ΔE number, the closer the color. Check against the spool.';

export function MatchColorsPage(): ReactElement {
  const lists = useMatchLists();
  const draft = useMatchDraft(lists);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const { threads } = draft;
  const hasLists = lists.length > 0;
  const hasMatches = threads.some(({ match }) => match !== null);

  return (
    <Screen title="Match Colors" footer={<MatchActions draft={draft} hasLists={hasLists} />}>
      <CardSectionList
        sections={hasLists || hasMatches ? [{ key: 'threads', data: threads }] : []}
        getItemKey={(thread) => String(thread.index)}
        header={
          <>
            <MatchSourcePicker />
            <AssumedColorsBanner
              threads={threads}
              description="The file doesn't store them. Set the real colors first, or the matches will be guesses too."
            />
            {hasMatches && <SectionNote text={MATCH_NOTE} />}
          </>
        }
        emptyState={<MatchIntroduction threads={threads} />}
        renderRow={(thread) => (
          <MatchRow
            thread={thread}
            lists={lists}
            isExpanded={thread.index === expandedIndex}
            onToggle={() => setExpandedIndex(thread.index === expandedIndex ? null : thread.index)}
            onSelectMatch={(match) => draft.selectMatch(thread.index, match)}
          />
        )}
        footer={
          <View style={styles.footer}>
            {draft.hasSavedMatches && (
              <Button label="Clear saved matches" variant="plain" onPress={draft.removeMatches} />
            )}
          </View>
        }
      />
      <DiscardChangesGuard
        hasUnsavedChanges={draft.hasUnsavedChanges}
        description="These matches haven't been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.sm } });
