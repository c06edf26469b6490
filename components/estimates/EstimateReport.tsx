import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { HighlightPanel, Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { type EstimateResult, getOutcome } from '@/domain/estimates/estimateResult';
import {
  isAgeAssumed,
  listDifferenceReasons,
  listLimitations,
} from '@/domain/estimates/explanations';
import { formatMoney } from '@/utils/formatMoney';

import { BreakdownPanel } from './BreakdownPanel';
import { BulletList } from './BulletList';
import { formatResult } from './outcomeAppearance';
import { ResultChart } from './ResultChart';

function HeadlinePanel({ result }: { result: EstimateResult }): ReactElement {
  const { t } = useTranslation();
  const { resultCents } = result.breakdown;
  return (
    <HighlightPanel>
      <AppText role="heading" color="onHeader">
        {t(`estimates.headlines.${getOutcome(resultCents)}`, { taxYear: result.input.taxYear })}
      </AppText>
      <AppText variant="balance" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(Math.abs(resultCents))}
      </AppText>
      <AppText variant="label" color="onHeader">
        {t('estimates.result.estimateOnly')}
      </AppText>
      {isAgeAssumed(result) && (
        <AppText variant="secondary" color="onHeader">
          {t('estimates.result.ageAssumed')}
        </AppText>
      )}
    </HighlightPanel>
  );
}

function BasicEstimatePanel({ result }: { result: EstimateResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <DetailRow
        label={t('estimates.basic.title')}
        value={formatResult(t, result.basicResultCents)}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('estimates.basic.explanation')}
      </AppText>
      <BulletList
        items={listDifferenceReasons(result).map((reason) =>
          t(`estimates.basic.reasons.${reason}`),
        )}
      />
    </Panel>
  );
}

export function EstimateReport({ result }: { result: EstimateResult }): ReactElement {
  const { t } = useTranslation();
  const { breakdown, basicResultCents, parameters } = result;
  const investmentIncomeLimit = formatMoney(
    parameters.earnedIncomeCredit.investmentIncomeLimitCents,
  );
  return (
    <>
      <HeadlinePanel result={result} />
      {basicResultCents !== breakdown.resultCents && <BasicEstimatePanel result={result} />}
      <SectionTitle title={t('estimates.breakdown.title')} />
      <ResultChart breakdown={breakdown} />
      <BreakdownPanel result={result} />
      <SectionTitle title={t('estimates.limitations.title')} />
      <Panel>
        <BulletList
          items={listLimitations(result).map((limitation) =>
            t(`estimates.limitations.${limitation}`, { investmentIncomeLimit }),
          )}
        />
      </Panel>
    </>
  );
}
