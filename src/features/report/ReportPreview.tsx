import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SubmitReportRequest} from '../../domain/api/submitReport';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {IconText} from '../../shared/components/IconText';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';

interface ReportPreviewProps {
  report: SubmitReportRequest;
  isCategoryChosen: boolean;
}

export function ReportPreview({report, isCategoryChosen}: ReportPreviewProps) {
  const {t} = useTranslation();
  return (
    <View>
      <SectionLabel style={styles.label}>
        {t('report.preview.title')}
      </SectionLabel>
      <Card style={styles.card}>
        <PreviewField
          label={t('report.preview.text')}
          value={report.redactedText}
        />
        <View style={styles.row}>
          <PreviewField
            label={t('report.preview.sender')}
            value={report.senderMasked}
          />
          <PreviewField
            label={t('report.preview.original')}
            value={t(`verdict.category.${report.originalCategory}`)}
          />
          <PreviewField
            label={t('report.preview.suggested')}
            value={
              isCategoryChosen
                ? t(`verdict.category.${report.suggestedCategory}`)
                : t('report.preview.notChosen')
            }
          />
        </View>
        {report.note !== '' && (
          <PreviewField label={t('report.preview.note')} value={report.note} />
        )}
      </Card>
      <IconText icon={EyeOff} text={t('report.preview.explanation')} />
    </View>
  );
}

function PreviewField({label, value}: {label: string; value: string}) {
  return (
    <View accessible>
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      <AppText variant="bodySmall">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: 0},
  card: {gap: spacing.md, marginBottom: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: spacing.md,
  },
});
