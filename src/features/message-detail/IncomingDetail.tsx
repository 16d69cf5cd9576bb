import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isWarned, type Message} from '../../domain/message';
import type {Category} from '../../domain/verdict';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';
import {useBlockSender} from '../blocked/useBlockSender';
import {useServices} from '../common/ServicesContext';
import {useRunAction} from '../common/useRunAction';
import {useSettings} from '../common/useSettings';
import {hasCopyableCode} from '../otp-hub/codeMessage';
import {CodePanel} from '../otp-hub/CodePanel';
import {ReportAction} from '../report/ReportAction';
import {CloudStatus} from './CloudStatus';
import {ReasonList} from './ReasonList';
import {ReceiptLine} from './ReceiptLine';
import {RiskyLinkList} from './RiskyLinkList';
import {VerdictCard} from './VerdictCard';

export function IncomingDetail({message}: {message: Message}) {
  const {t} = useTranslation();
  const {messages} = useServices();
  const runAction = useRunAction();
  const reportsEnabled = useSettings(settings => settings.reportsEnabled);
  const {offerBlock, blockDialog} = useBlockSender();

  function setOverride(category: Category | null): void {
    runAction('setOverride', async () => {
      await messages.setOverride(message, category);
      if (category === 'suspicious') {
        offerBlock(message.threadId);
      }
    });
  }

  return (
    <>
      <VerdictCard message={message} onUndoOverride={() => setOverride(null)} />
      <ReceiptLine message={message} />
      <CloudStatus message={message} />
      {hasCopyableCode(message) && (
        <>
          <SectionLabel>{t('messageDetail.code')}</SectionLabel>
          <CodePanel message={message} />
        </>
      )}
      <ReasonList message={message} />
      <RiskyLinkList links={message.riskyLinks} />
      <AppText variant="caption" tone="neutral" style={styles.disclaimer}>
        {t('messageDetail.disclaimer')}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="outlined"
          label={t('messageDetail.markSafe')}
          disabled={message.userOverride === 'safe'}
          onPress={() => setOverride('safe')}
          style={styles.action}
        />
        <Button
          variant={isWarned(message) ? 'filled' : 'outlined'}
          tone="suspicious"
          label={t('messageDetail.markSuspicious')}
          disabled={message.userOverride === 'suspicious'}
          onPress={() => setOverride('suspicious')}
          style={styles.action}
        />
      </View>
      {reportsEnabled && <ReportAction messageId={message.id} />}
      {blockDialog}
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: {marginVertical: spacing.lg},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
