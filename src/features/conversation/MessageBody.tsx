import {useRecyclingState} from '@shopify/flash-list';
import {Fragment, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, Text} from 'react-native';
import {findLinks} from '../../domain/links/findLinks';
import type {Link} from '../../domain/links/link';
import {isWarned, type Message} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {MIN_TOUCH_TARGET, spacing} from '../../shared/theme/tokens';

const MAX_UNCOLLAPSED_LENGTH = 1_000;
const COLLAPSED_LINE_COUNT = 12;

interface MessageBodyProps {
  message: Message;
  onOpenDetail: () => void;
  onOpenLink: (link: Link) => void;
}

function getLinkColor(message: Message, {colors}: Theme): string {
  if (message.direction === 'out') {
    return colors.onPrimary;
  }
  if (message.displayedCategory === 'review') {
    return colors.review;
  }
  return isWarned(message) ? colors.suspicious : colors.primary;
}

export function MessageBody({
  message,
  onOpenDetail,
  onOpenLink,
}: MessageBodyProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  const {id, body, direction} = message;
  const links = useMemo(() => findLinks(body), [body]);
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const isEmpty = body.trim() === '';
  const isLong = body.length > MAX_UNCOLLAPSED_LENGTH;
  const linkStyle = {color: getLinkColor(message, theme)};

  return (
    <>
      <AppText
        accessibilityHint={t(`conversation.direction.${direction}`)}
        accessibilityActions={[
          {name: 'longpress', label: t('conversation.showDetails')},
        ]}
        onAccessibilityAction={onOpenDetail}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        tone={isEmpty ? 'neutral' : undefined}
        style={[
          styles.body,
          isEmpty && styles.empty,
          direction === 'out' && {color: theme.colors.onPrimary},
        ]}>
        {links.map((link, index) => (
          <Fragment key={link.start}>
            {body.slice(links[index - 1]?.end ?? 0, link.start)}
            <Text
              role="link"
              onPress={() => onOpenLink(link)}
              onLongPress={onOpenDetail}
              style={[styles.link, linkStyle]}>
              {link.text}
            </Text>
          </Fragment>
        ))}
        {isEmpty
          ? t('conversation.emptyBody')
          : body.slice(links[links.length - 1]?.end ?? 0)}
      </AppText>
      {isLong && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({pressed}) => [styles.toggle, pressed && styles.pressed]}>
          <AppText variant="label" style={linkStyle}>
            {t(isExpanded ? 'conversation.showLess' : 'conversation.showAll')}
          </AppText>
        </Pressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: {marginHorizontal: spacing.md + 2, marginVertical: spacing.sm + 2},
  empty: {fontStyle: 'italic'},
  link: {textDecorationLine: 'underline'},
  toggle: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.md + 2,
  },
  pressed: {opacity: 0.7},
});
