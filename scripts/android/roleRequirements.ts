import {listMissing} from './listMissing';
import {
  parseManifest,
  type Component,
  type IntentFilter,
} from './parseManifest';
import type {AndroidSources} from './readAndroidSources';

interface ComponentRequirement {
  kind: 'activity' | 'receiver' | 'service';
  action: string;
  permission?: string;
  /** The categories, schemes and MIME types that the action's filter must have. */
  filterValues: string[];
}

const SCHEMES = ['sms', 'smsto', 'mms', 'mmsto'];
const DEFAULT_CATEGORY = 'android.intent.category.DEFAULT';

const REQUIRED_COMPONENTS: ComponentRequirement[] = [
  {
    kind: 'receiver',
    action: 'android.provider.Telephony.SMS_DELIVER',
    permission: 'android.permission.BROADCAST_SMS',
    filterValues: [],
  },
  {
    kind: 'receiver',
    action: 'android.provider.Telephony.WAP_PUSH_DELIVER',
    permission: 'android.permission.BROADCAST_WAP_PUSH',
    filterValues: ['application/vnd.wap.mms-message'],
  },
  {
    kind: 'activity',
    action: 'android.intent.action.SENDTO',
    filterValues: [
      DEFAULT_CATEGORY,
      'android.intent.category.BROWSABLE',
      ...SCHEMES,
    ],
  },
  {
    kind: 'service',
    action: 'android.intent.action.RESPOND_VIA_MESSAGE',
    permission: 'android.permission.SEND_RESPOND_VIA_MESSAGE',
    filterValues: [DEFAULT_CATEGORY, ...SCHEMES],
  },
];

const REQUIRED_PERMISSIONS = [
  'android.permission.READ_SMS',
  'android.permission.SEND_SMS',
  'android.permission.RECEIVE_SMS',
  'android.permission.RECEIVE_MMS',
  'android.permission.RECEIVE_WAP_PUSH',
];

function listFilterValues({action, category, data}: IntentFilter): string[] {
  return [
    ...[...action, ...category].map(({name}) => name),
    ...data.flatMap(({scheme, mimeType}) => scheme ?? mimeType ?? []),
  ];
}

function meetsRequirement(
  component: Component,
  {action, permission, filterValues}: ComponentRequirement,
): boolean {
  return (
    component.exported === 'true' &&
    component.permission === permission &&
    component['intent-filter'].some(
      filter =>
        listMissing([action, ...filterValues], listFilterValues(filter))
          .length === 0,
    )
  );
}

/** Returns the action of each component, and each permission, that the SMS role needs and the manifest lacks. */
export function findUnmetRoleRequirements(sources: AndroidSources): string[] {
  const {application, permissions} = parseManifest(sources);
  const unmetComponents = REQUIRED_COMPONENTS.filter(
    requirement =>
      !application[requirement.kind].some(component =>
        meetsRequirement(component, requirement),
      ),
  );
  return [
    ...unmetComponents.map(({action}) => action),
    ...listMissing(REQUIRED_PERMISSIONS, permissions),
  ];
}
