import {useTranslation} from 'react-i18next';
import {isWarned, type Message} from '../../domain/message';
import type {ReasonCode} from '../../domain/risk/reasonCodes';
import {CATEGORY_ICONS} from '../../shared/components/categoryIcons';
import {REASON_ICONS} from '../../shared/components/reasonIcons';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {DetailRow} from './DetailRow';

export function ReasonList({message}: {message: Message}) {
  const {t} = useTranslation();
  const {reasons, reasonEvidence, riskyLinks, displayedCategory} = message;
  const warningTone = displayedCategory === 'review' ? 'review' : 'suspicious';

  /** Quotes the evidence, unless it is a link that the risky-link list shows. */
  function getReasonDetail(reason: ReasonCode): string {
    const evidence = reasonEvidence[reason];
    return evidence && !riskyLinks.includes(evidence)
      ? t('messageDetail.evidence', {evidence})
      : t(`verdict.reason.${reason}.detail`);
  }

  if (reasons.length === 0) {
    return isWarned(message) ? null : (
      <>
        <SectionLabel>{t('messageDetail.why')}</SectionLabel>
        <DetailRow
          icon={CATEGORY_ICONS.safe}
          tone="safe"
          title={t('messageDetail.noSignsTitle')}
          detail={t('messageDetail.noSignsDetail')}
        />
      </>
    );
  }
  return (
    <>
      <SectionLabel>
        {t(
          isWarned(message) ? 'messageDetail.why' : 'messageDetail.signsFound',
        )}
      </SectionLabel>
      {reasons.map(reason => (
        <DetailRow
          key={reason}
          icon={REASON_ICONS[reason]}
          tone={isWarned(message) ? warningTone : 'neutral'}
          title={t(`verdict.reason.${reason}.title`)}
          detail={getReasonDetail(reason)}
        />
      ))}
    </>
  );
}
