import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { ScrollContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { PositionFailure } from '@/device/geolocation';
import { validateZipCode } from '@/domain/zipCode';
import { useErrorTranslation } from '@/hooks/useErrorTranslation';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';

interface ZipSearchFormProps {
  positionFailure: PositionFailure | null;
  onSearch(zipCode: string): Promise<void>;
  onUsePosition(): void;
}

export function ZipSearchForm({
  positionFailure,
  onSearch,
  onUsePosition,
}: ZipSearchFormProps): ReactElement {
  const { t } = useTranslation();
  const { translateError } = useErrorTranslation();
  const { linking } = useDependencies().device;
  const homeZip = useProfile().data?.homeZip ?? '';
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  // `typedText` is null until the first edit, so a profile that loads late still fills the field.
  const form = useForm<{ typedText: string | null }>({
    initialValues: { typedText: null },
    validate: ({ typedText }) => ({ typedText: validateZipCode(typedText ?? homeZip) }),
    onSubmit: searchZipCode,
  });
  const text = form.values.typedText ?? homeZip;
  const hasSearchError = form.submitError !== null && submittedText === text;

  function searchZipCode(): Promise<void> {
    setSubmittedText(text);
    return onSearch(text);
  }

  return (
    <ScrollContent>
      {positionFailure && (
        <Banner
          tone="primary"
          icon="location-off"
          message={t(`locations.positionFailure.${positionFailure}`)}
        />
      )}
      <Panel>
        <TextField
          label={t('locations.zip.label')}
          icon="search"
          value={text}
          error={hasSearchError ? translateError(form.submitError) : form.getError('typedText')}
          inputMode="numeric"
          autoComplete="postal-code"
          returnKeyType="search"
          selectTextOnFocus
          onChangeText={(typedText) => form.setValue('typedText', typedText)}
          onSubmitEditing={form.submit}
        />
        <Button
          label={t('locations.zip.search')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </Panel>
      <Button
        variant="secondary"
        icon="my-location"
        label={t('locations.usePosition')}
        onPress={onUsePosition}
      />
      {positionFailure === 'denied' && (
        <Button variant="text" label={t('common.openSettings')} onPress={linking.openAppSettings} />
      )}
    </ScrollContent>
  );
}
