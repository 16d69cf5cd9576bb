import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Banner} from '../../shared/components/Banner';
import {useServices} from './ServicesContext';
import {useDeviceState} from './useDeviceState';
import {useRunAction} from './useRunAction';
import {useSystemSettingsAction} from './useSystemSettingsAction';

/** Explains why texts cannot be sent or received. Renders nothing while they can. */
export function AccessBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const {device} = useServices();
  const runAction = useRunAction();
  const createSettingsAction = useSystemSettingsAction();
  const {isRoleAvailable, isRoleHeld, hasSmsPermission} = useDeviceState(
    state => state,
  );
  // Android stops showing the role dialog after repeated refusals.
  const [wasRoleRefused, setWasRoleRefused] = useState(false);

  function requestRole() {
    runAction('becomeDefaultApp', async () =>
      setWasRoleRefused(!(await device.becomeDefaultApp())),
    );
  }

  const openSettingsAction = createSettingsAction(
    isRoleHeld ? 'application' : 'defaultApps',
  );

  if (!isRoleAvailable) {
    return (
      <Banner
        tone="neutral"
        text={t('common.access.noTelephony')}
        style={style}
      />
    );
  }
  if (!isRoleHeld) {
    return (
      <Banner
        tone="review"
        text={t('common.access.roleMissing')}
        action={{label: t('common.access.becomeDefault'), onPress: requestRole}}
        secondaryAction={wasRoleRefused ? openSettingsAction : undefined}
        style={style}
      />
    );
  }
  if (!hasSmsPermission) {
    return (
      <Banner
        tone="review"
        text={t('common.access.smsPermissionMissing')}
        action={openSettingsAction}
        style={style}
      />
    );
  }
  return null;
}
