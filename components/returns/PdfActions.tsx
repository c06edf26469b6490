import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { PDF_MIME_TYPE } from '@/domain/items/page';
import { useAction } from '@/hooks/useAction';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';

/** The Download and Share buttons of the local PDF at `uri`. */
export function PdfActions({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDependencies().device;
  const showToast = useShowToast();
  const shareAction = useAction(() => sharing.shareFile(uri, PDF_MIME_TYPE), useShowErrorToast());
  const downloadAction = useAction(
    async () => {
      const isSaved = await sharing.saveFile(uri, PDF_MIME_TYPE);
      if (isSaved) showToast({ tone: 'success', message: t('returns.pdf.saved') });
    },
    () => showToast({ tone: 'error', message: t('returns.pdf.saveFailed') }),
  );
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="file-download"
        label={t('returns.pdf.download')}
        onPress={() => downloadAction.run()}
        style={styles.action}
      />
      <Button
        icon="share"
        label={t('returns.pdf.share')}
        onPress={() => shareAction.run()}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
