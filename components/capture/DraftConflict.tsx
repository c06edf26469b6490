import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { toItemContent } from '@/domain/items/itemForm';
import { useItemFormatter } from '@/hooks/capture/useItemFormatter';
import type { Draft } from '@/services/items/draftStore';

import { getItemAppearance } from './itemAppearance';

interface DraftConflictProps {
  draft: Draft;
  onContinue(): void;
  onDiscard(): void;
}

/** Asks before a prefilled form replaces an unsaved item. */
export function DraftConflict({ draft, onContinue, onDiscard }: DraftConflictProps): ReactElement {
  const { t, formatTitle, formatAmount, formatDate } = useItemFormatter();
  const content = toItemContent(draft.values);
  return (
    <Screen
      title={t('capture.form.title')}
      footer={
        <>
          <Button label={t('capture.draft.finishFirst')} onPress={onContinue} />
          <Button
            variant="destructiveSecondary"
            label={t('capture.draft.replace')}
            onPress={onDiscard}
          />
        </>
      }
    >
      <ScrollContent>
        <DetailHeader
          icon="edit-note"
          tone="warning"
          title={t('capture.draft.title')}
          message={t('capture.draft.conflict')}
        />
        <RowGroup>
          <ListRow
            {...getItemAppearance(content)}
            title={formatTitle(content)}
            subtitle={`${formatDate(content.date)} · ${t('capture.pages.total', { count: content.pages.length })}`}
            value={formatAmount(content)}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
