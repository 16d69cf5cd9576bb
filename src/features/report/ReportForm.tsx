import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MAX_NOTE_LENGTH} from '../../domain/api/limits';
import type {Message} from '../../domain/message';
import {CATEGORIES} from '../../domain/verdict';
import {buildReport} from '../../services/reports/createReportService';
import {Button} from '../../shared/components/Button';
import {showToast} from '../../shared/components/showToast';
import {TextField} from '../../shared/components/TextField';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {useExclusiveAction} from '../common/useExclusiveAction';
import {useIsOnline} from '../common/useIsOnline';
import {DiscardGuard} from '../compose/DiscardGuard';
import {CategoryPicker} from './CategoryPicker';
import {ReportPreview} from './ReportPreview';

export function ReportForm({message}: {message: Message}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {reports} = useServices();
  const isOnline = useIsOnline();
  const {isRunning, run} = useExclusiveAction();
  const [category, setCategory] = useState(
    message.userOverride === message.category ? null : message.userOverride,
  );
  const [note, setNote] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const input = {suggestedCategory: category ?? message.category, note};

  // Leaves after the render in which DiscardGuard has stopped guarding the note.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function submitReport(): void {
    run('submitReport', async () => {
      await reports.submitReport(message, input);
      showToast({
        tone: 'safe',
        text: t(isOnline ? 'report.saved' : 'report.savedOffline'),
      });
      setIsSaved(true);
    });
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <CategoryPicker
          label={t('report.categoryQuestion')}
          categories={CATEGORIES.filter(other => other !== message.category)}
          value={category}
          onChange={setCategory}
        />
        <TextField
          multiline
          label={t('report.note')}
          placeholder={t('report.notePlaceholder')}
          hint={t('report.noteLength', {
            length: note.length,
            maxLength: MAX_NOTE_LENGTH,
          })}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
        <ReportPreview
          report={buildReport(message, input)}
          isCategoryChosen={category !== null}
        />
        <Button
          size="large"
          label={t('report.send')}
          disabled={category === null}
          isBusy={isRunning}
          onPress={submitReport}
          style={styles.send}
        />
      </ScrollView>
      <DiscardGuard
        title={t('report.discardTitle')}
        hasUnsavedText={note.trim() !== '' && !isSaved}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.xl, padding: spacing.lg},
  send: {marginTop: 'auto'},
});
