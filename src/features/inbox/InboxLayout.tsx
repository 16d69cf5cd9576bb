import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {InboxTab} from '../../domain/thread';
import {IconButton} from '../../shared/components/IconButton';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SearchField} from '../../shared/components/SearchField';
import {useBackHandler} from '../../shared/hooks/useBackHandler';
import type {Theme} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {AccessBanner} from '../common/AccessBanner';
import {useAppNavigation} from '../common/useAppNavigation';
import {ImportStatus} from './ImportStatus';
import {InboxMenu} from './InboxMenu';
import {SearchResults} from './SearchResults';
import {SelectionContext, useSelectionState} from './SelectionContext';
import {SelectionHeader} from './SelectionHeader';

const MAX_QUERY_LENGTH = 200;

interface InboxLayoutProps {
  tab: InboxTab;
  /** The tab screens with their tab bar. */
  children: ReactNode;
}

/** The header that all tabs share. Search results cover the tabs, which keep their scroll offsets. */
export function InboxLayout({tab, children}: InboxLayoutProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  useBackHandler(() => setQuery(''), isSearching);
  const selection = useSelectionState(isSearching ? 'search' : tab);
  const isSelecting = selection.selectedIds.length > 0;

  const header = (
    <>
      {isSelecting ? (
        <SelectionHeader tab={tab} />
      ) : (
        <ScreenHeader
          title={t(
            tab === 'all' || isSearching
              ? 'inbox.title'
              : `verdict.category.${tab}`,
          )}
          actions={
            <>
              <IconButton
                variant="bordered"
                icon={KeyRound}
                label={t('inbox.openCodes')}
                onPress={() => navigation.navigate('OtpHub')}
              />
              <IconButton
                variant="bordered"
                icon={Settings}
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
              />
              <InboxMenu tab={isSearching ? 'all' : tab} />
            </>
          }
        />
      )}
      <View style={styles.controls}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('inbox.search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
        />
        <ImportStatus />
        {!isSearching && <AccessBanner />}
      </View>
    </>
  );

  return (
    <SelectionContext value={selection}>
      <Screen
        header={header}
        edges={['top', 'left', 'right']}
        isKeyboardAvoiding={isSearching}>
        <View aria-hidden={isSearching} style={styles.tabs}>
          {children}
        </View>
        {isSearching && (
          <View style={styles.results}>
            <SearchResults query={query} />
          </View>
        )}
      </Screen>
    </SelectionContext>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    controls: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
    tabs: {flex: 1},
    results: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.background,
    },
  });
