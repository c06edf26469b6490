import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DetailRow } from '@/components/ui/DetailRow';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { lacksAcknowledgment } from '@/domain/items/donationRecords';
import type { CapturedItem } from '@/domain/items/item';
import { useItemFormatter } from '@/hooks/capture/useItemFormatter';

import { AcknowledgmentBanner } from './AcknowledgmentBanner';
import { APPEARANCE_BY_STATE, getItemAppearance } from './itemAppearance';
import { PageThumbnails } from './PageThumbnails';
import { UploadStatus } from './UploadStatus';

export function ItemDetails({ item }: { item: CapturedItem }): ReactElement {
  const { t, formatTitle, formatAmount, listDetails } = useItemFormatter();
  const navigation = useNavigation();
  const { pages, pageMimeType, state } = item;
  return (
    <>
      <DetailHeader
        {...getItemAppearance(item)}
        title={formatTitle(item)}
        value={formatAmount(item)}
      />
      <UploadStatus item={item} />
      {lacksAcknowledgment(item) && <AcknowledgmentBanner item={item} />}
      <Panel>
        <Field label={t('capture.pages.label')}>
          <PageThumbnails
            pages={pages}
            pageMimeType={pageMimeType}
            actionIcon="zoom-in"
            onPress={(pageIndex) =>
              navigation.navigate('ItemPages', { pages, pageMimeType, pageIndex })
            }
          />
        </Field>
      </Panel>
      <Panel>
        {listDetails(item).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
        <DetailRow
          label={t('capture.fields.state')}
          value={t(`capture.states.${state}`)}
          valueColor={APPEARANCE_BY_STATE[state].tone}
        />
        {item.note ? (
          <Field label={t('capture.fields.note')}>
            <AppText selectable>{item.note}</AppText>
          </Field>
        ) : null}
      </Panel>
    </>
  );
}
