import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useHasDraft } from '@/hooks/capture/useHasDraft';

interface DraftBannerProps {
  draftId: string;
  message: string;
  onContinue(): void;
}

/** Renders nothing unless the draft exists. */
export function DraftBanner({
  draftId,
  message,
  onContinue,
}: DraftBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasDraft(draftId)) return null;
  return (
    <Banner
      tone="primary"
      icon="edit-note"
      message={message}
      actions={[{ label: t('capture.draft.continue'), onPress: onContinue }]}
    />
  );
}
