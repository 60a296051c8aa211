import { isChecklistItemDone } from '@vencejo/core';
import type { ChecklistItem } from '@vencejo/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CheckRow,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import type { ChecklistItemPatch } from '../hooks/useChecklist';
import { NoteSheet } from './NoteSheet';
import type { NoteTarget } from './NoteSheet';

interface ChecklistCardProps {
  items: ChecklistItem[];
  /** Without it, the list is read-only. */
  onUpdateItem?(item: ChecklistItem, patch: ChecklistItemPatch): Promise<void>;
}

function ReadOnlyItem({ item: { text, note, checked } }: { item: ChecklistItem }): ReactNode {
  const mark = (
    <Icon
      icon={checked ? CircleCheck : Circle}
      size={24}
      color={checked ? 'success' : 'controlOutline'}
    />
  );
  return (
    <Stack accessible role="checkbox" aria-checked={checked} aria-disabled>
      <ListRow title={text} subtitle={note ?? undefined} leading={mark} />
    </Stack>
  );
}

export function ChecklistCard({ items, onUpdateItem }: ChecklistCardProps): ReactNode {
  const { t } = useTranslation();
  const [noteTarget, setNoteTarget] = useState<NoteTarget | null>(null);
  const doneCount = items.filter(isChecklistItemDone).length;
  const progressLabel = t('checklists.progress', { done: doneCount, total: items.length });

  return (
    <>
      <ListCard testID="checklist">
        <Stack gap="sm" style={styles.progress}>
          <Text variant="captionStrong" color="textSecondary">
            {progressLabel}
          </Text>
          <ProgressBar label={progressLabel} fraction={doneCount / Math.max(1, items.length)} />
        </Stack>
        {items.map((item, index) =>
          onUpdateItem ? (
            <Row key={item.code ?? index} style={styles.item}>
              <Stack fill>
                <CheckRow
                  title={item.text}
                  subtitle={item.note ?? undefined}
                  value={item.checked}
                  onChange={checked => onUpdateItem(item, { checked })}
                />
              </Stack>
              <IconButton
                icon={MessageSquareText}
                color={item.note ? 'accent' : 'textSecondary'}
                label={t('checklists.noteFor', { item: item.text })}
                onPress={() =>
                  setNoteTarget({ item, onSave: note => onUpdateItem(item, { note }) })
                }
              />
            </Row>
          ) : (
            <ReadOnlyItem key={item.code ?? index} item={item} />
          ),
        )}
      </ListCard>
      {noteTarget && <NoteSheet {...noteTarget} onClose={() => setNoteTarget(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.md },
  item: { gap: 0, marginRight: -spacing.md },
});
