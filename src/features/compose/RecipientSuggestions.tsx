import {keepPreviousData, useQuery} from '@tanstack/react-query';
import UserSearch from 'lucide-react-native/icons/user-search';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {formatAddress} from '../../domain/address/formatAddress';
import {Banner} from '../../shared/components/Banner';
import {EmptyState} from '../../shared/components/EmptyState';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useDeviceState} from '../common/useDeviceState';
import {useSystemSettingsAction} from '../common/useSystemSettingsAction';
import {NumberNotice} from './NumberNotice';
import {RecipientRow} from './RecipientRow';

interface RecipientSuggestionsProps {
  query: string;
  /** The normalized `query` when it is a valid recipient. */
  typedAddress: string | null;
  onSelect: (address: string) => void;
}

export function RecipientSuggestions({
  query,
  typedAddress,
  onSelect,
}: RecipientSuggestionsProps) {
  const {t} = useTranslation();
  const {search} = useServices();
  const createSettingsAction = useSystemSettingsAction();
  const {regionCode, hasContactsPermission} = useDeviceState(state => state);
  const matches = useQuery({
    queryKey: ['contactSearch', query],
    queryFn: () => search.searchContacts(query),
    placeholderData: keepPreviousData,
  });
  const contacts = matches.data ?? [];
  const isUnsavedNumber =
    typedAddress !== null &&
    contacts.every(contact => contact.normalizedAddress !== typedAddress);
  const hasNoMatch = matches.isSuccess && contacts.length === 0;

  if (hasContactsPermission && hasNoMatch && !isUnsavedNumber) {
    return (
      <EmptyState
        icon={UserSearch}
        title={t(
          /\p{L}/u.test(query)
            ? 'compose.noMatchTitle'
            : 'compose.noContactsTitle',
        )}
        message={t('compose.noContactsMessage')}
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {isUnsavedNumber && (
        <>
          <RecipientRow
            address={typedAddress}
            title={t('compose.sendTo', {
              number: formatAddress(typedAddress, regionCode),
            })}
            onPress={() => onSelect(typedAddress)}
          />
          <NumberNotice address={typedAddress} />
        </>
      )}
      {!hasContactsPermission && (
        <Banner
          text={t('compose.contactsDenied')}
          action={createSettingsAction('application')}
          style={styles.banner}
        />
      )}
      {matches.isError && (
        <Banner
          tone="review"
          text={t('compose.contactsFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => void matches.refetch(),
          }}
          style={styles.banner}
        />
      )}
      {contacts.length > 0 && (
        <SectionLabel>{t('compose.contacts')}</SectionLabel>
      )}
      {contacts.map(contact => (
        <RecipientRow
          key={contact.normalizedAddress}
          address={contact.normalizedAddress}
          contact={contact}
          onPress={() => onSelect(contact.normalizedAddress)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  banner: {marginTop: spacing.sm},
});
