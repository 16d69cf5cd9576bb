import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import {validateRecipient} from '../../domain/address/validateRecipient';
import type {ScreenProps} from '../../navigation/routes';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {TextField} from '../../shared/components/TextField';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {ComposeBar} from './ComposeBar';
import {DiscardGuard} from './DiscardGuard';
import {RecipientHistory} from './RecipientHistory';
import {RecipientSuggestions} from './RecipientSuggestions';
import {SelectedRecipient} from './SelectedRecipient';
import {useComposeDraft} from './useComposeDraft';

export function ComposeScreen({navigation, route}: ScreenProps<'Compose'>) {
  const {t} = useTranslation();
  const {sending} = useServices();
  const regionCode = useDeviceState(state => state.regionCode);
  const bodyInputRef = useRef<TextInput>(null);
  const [recipient, setRecipient] = useState(route.params?.recipient ?? '');
  // A submitted recipient shows as selected when it is valid, and with its error otherwise.
  const [isSubmitted, setIsSubmitted] = useState(recipient !== '');
  const [sentThreadId, setSentThreadId] = useState<string | null>(null);
  const validation = validateRecipient(recipient, regionCode);
  const threadId =
    isSubmitted && validation.isValid
      ? normalizeAddress(validation.address, regionCode)
      : null;
  const {body, changeBody, releaseDraft, clearSentText, isSaved} =
    useComposeDraft(threadId, route.params?.body ?? '');

  // Navigates after the render that lifts the discard guard. `popTo` replaces this
  // screen unless the conversation is already in the stack.
  useEffect(() => {
    if (sentThreadId !== null) {
      navigation.popTo('Conversation', {threadId: sentThreadId});
    }
  }, [navigation, sentThreadId]);

  function editRecipient(text: string): void {
    releaseDraft();
    setRecipient(text);
    setIsSubmitted(false);
  }

  function submitRecipient(text: string): void {
    setRecipient(text);
    setIsSubmitted(true);
    if (validateRecipient(text, regionCode).isValid) {
      bodyInputRef.current?.focus();
    }
  }

  /** Typing the message confirms a valid recipient, so that the text is saved as a draft. */
  function editBody(text: string): void {
    changeBody(text);
    if (validation.isValid) {
      setIsSubmitted(true);
    }
  }

  async function sendMessage(subscriptionId?: number): Promise<void> {
    if (!validation.isValid) {
      setIsSubmitted(true);
      return;
    }
    const {address} = validation;
    setSentThreadId(await sending.sendMessage({address, body, subscriptionId}));
    clearSentText();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('compose.title')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <ComposeBar
          inputRef={bodyInputRef}
          threadId={threadId}
          body={body}
          onChangeBody={editBody}
          onSend={sendMessage}
        />
      }>
      {isSubmitted && validation.isValid ? (
        <SelectedRecipient
          address={validation.address}
          onClear={() => editRecipient('')}
        />
      ) : (
        <>
          <View style={styles.field}>
            <TextField
              label={t('compose.to')}
              placeholder={t('compose.recipientPlaceholder')}
              error={
                isSubmitted && !validation.isValid
                  ? t(`compose.recipientError.${validation.error}`)
                  : undefined
              }
              value={recipient}
              onChangeText={editRecipient}
              onSubmitEditing={() => submitRecipient(recipient)}
              autoFocus
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
            />
          </View>
          <RecipientSuggestions
            query={recipient}
            typedAddress={validation.isValid ? validation.address : null}
            onSelect={submitRecipient}
          />
        </>
      )}
      {threadId !== null && <RecipientHistory threadId={threadId} />}
      <DiscardGuard hasUnsavedText={!isSaved && body.trim() !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({field: {paddingHorizontal: spacing.lg}});
