import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  getVerifiedTier,
  hasProFeatures,
} from '../../domain/entitlement/entitlement';
import type {Message} from '../../domain/message';
import {isTooLongToCheck} from '../../services/cloud/buildCheckRequest';
import {Banner} from '../../shared/components/Banner';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {useIsOnline} from '../common/useIsOnline';
import {useRunAction} from '../common/useRunAction';
import {useEntitlement} from '../subscription/useEntitlement';

/** The state of a cloud check that has not produced a verdict. Shows nothing while checks are off. */
export function CloudStatus({message}: {message: Message}) {
  const {t} = useTranslation();
  const {cloud} = useServices();
  const runAction = useRunAction();
  const isOnline = useIsOnline();
  const {entitlement, now, isCloudOn} = useEntitlement();
  const {cloudState} = message;

  if (!isCloudOn || cloudState === 'done' || message.body === '') {
    return null;
  }
  if (isTooLongToCheck(message)) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        text={t('messageDetail.cloud.tooLong')}
        style={styles.banner}
      />
    );
  }
  if (cloudState === 'queued') {
    const isVerified = hasProFeatures(getVerifiedTier(entitlement, now));
    const onlineReason = isVerified ? 'queued' : 'awaitingPurchase';
    return (
      <Banner
        icon={CloudUpload}
        text={t(`messageDetail.cloud.${isOnline ? onlineReason : 'offline'}`)}
        style={styles.banner}
      />
    );
  }
  const hasFailed = cloudState === 'failed';
  return (
    <Banner
      tone={hasFailed ? 'review' : 'primary'}
      icon={hasFailed ? CloudOff : Cloud}
      text={t(`messageDetail.cloud.${cloudState}`)}
      action={{
        label: t(hasFailed ? 'common.retry' : 'messageDetail.cloud.checkNow'),
        onPress: () =>
          runAction('requestCloudCheck', () => cloud.requestCheck(message)),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({banner: {marginTop: spacing.md}});
