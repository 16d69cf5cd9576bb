import type {LaunchRequest} from '../../../src/native/NativeTextwardSms';

/** Parses `sms:number,number?body=text`, which the Kotlin module does on a phone. */
export function parseSmsLink(link: string): Partial<LaunchRequest> {
  const {pathname, searchParams} = new URL(link);
  return {
    recipients: decodeURIComponent(pathname).split(/[,;]/).filter(Boolean),
    body: searchParams.get('body'),
  };
}
