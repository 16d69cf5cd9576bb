import {assessMessage, PHONE_NUMBER} from './riskTestUtils';

describe('lookalike link signal', () => {
  test.each([
    'https://natwest-secure.com/a',
    'paypa1.com',
    'usps.com-redo.net/a',
    'https://hmrc.gov.uk.forms.example.net',
    'https://fedex.qwert.top',
    'chase-alerts.net',
    'verify-my-login.com',
    'https://аpple.com',
    'https://xn--pple-43d.com',
  ])('scores %s', link => {
    expect(assessMessage(`See ${link}`)).toEqual({
      riskScore: 40,
      reasons: ['lookalike_link'],
      reasonEvidence: {lookalike_link: link},
      riskyLinks: [link],
    });
  });

  test.each([
    'https://secure.chase.com/login',
    'amazon.de/dp/1',
    'https://www.tax.service.gov.uk',
    'https://elm.bank.in/kyc',
    'applebees.com',
    'https://amazonia-tours.com',
    'https://www.bücher.de',
    'carers-support.org',
  ])('ignores %s', link => {
    expect(assessMessage(`See ${link}`).riskScore).toBe(0);
  });
});

describe('risky domain signal', () => {
  test.each(['https://elmwood.cfd', 'elmwood.top/a', 'elmwood.duckdns.org'])(
    'scores %s',
    link => {
      expect(assessMessage(`See ${link}`)).toMatchObject({
        riskScore: 30,
        reasonEvidence: {risky_domain: link},
      });
    },
  );

  test('scores a low-cost domain beside a pretext', () => {
    expect(
      assessMessage('Your parcel is on hold: elmwood.xyz').reasons,
    ).toEqual(['parcel_pretext', 'risky_domain']);
  });

  test.each(['elmwood.com/x7KpQ', 'elm777.tv', 'elm-claim.com', 'qlmwrd.com'])(
    'scores %s in a bulk message from a phone number',
    link => {
      expect(
        assessMessage(`Open all night: ${link}`, PHONE_NUMBER).reasons,
      ).toEqual(['risky_domain', 'unknown_sender_link']);
    },
  );

  test.each([
    'Results are in https://www.news24.com/sport/cup-final',
    'New portfolio: elmwood.xyz',
    'That was fun.lol',
    'I took this one qlmwod.com/x7KpQ',
  ])('ignores %j', text => {
    expect(assessMessage(text, PHONE_NUMBER).riskScore).toBe(0);
  });
});

describe('app download signal', () => {
  test.each(['https://example.com/card.apk', 'example.com/a/Invite.APK?id=4'])(
    'scores %s',
    link => {
      expect(assessMessage(`Open ${link}`)).toMatchObject({
        riskScore: 40,
        reasonEvidence: {app_download: link},
      });
    },
  );

  test.each([
    'https://example.com/apk-guide',
    'https://play.google.com/store/apps/details?id=com.elm.apk',
  ])('ignores %s', link => {
    expect(assessMessage(`Open ${link}`).riskScore).toBe(0);
  });
});

describe('disguised link signal', () => {
  test.each([
    'example(dot)com',
    'example [.] net/a',
    'example dot com',
    'example .com/a',
    'ｅｘａｍｐｌｅ．ｃｏｍ',
    'exam\u200bple.c\u200bom/a',
    'https://bank.example@example.net',
  ])('scores %j', link => {
    expect(assessMessage(`Open ${link}`)).toMatchObject({
      riskScore: 30,
      reasonEvidence: {disguised_link: link},
    });
  });

  test('scores instructions for enabling a link', () => {
    expect(
      assessMessage('example.com/a Reply Y, then exit this text')
        .reasonEvidence,
    ).toEqual({disguised_link: 'Reply Y, then exit'});
  });

  test.each([
    'Help is at gcash(dot)com',
    'All done. Com over later',
    'The dot com years',
    'Open \u200eexample.com/a\u200e',
    '请看：example.com/a',
  ])('ignores %j', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});

describe('chat link signal', () => {
  test('scores a chat link beside an offer', () => {
    expect(
      assessMessage('Daily salary for easy tasks: wa.me/15550100').reasons,
    ).toEqual(['job_pretext', 'chat_link']);
  });

  test('ignores an invitation to a group', () => {
    expect(
      assessMessage('Book club: chat.whatsapp.com/Ab1', PHONE_NUMBER).riskScore,
    ).toBe(0);
  });
});

describe('brand mismatch signal', () => {
  test.each([
    ['Royal Mail: see example.com/a', 'Royal Mail', 30],
    ['[RoyalMail] see example.com/a', 'RoyalMail', 30],
    ['News about your Chase card: example.com/a', 'Chase', 20],
  ])('quotes the brand in %j', (text, brand, riskScore) => {
    expect(assessMessage(text)).toMatchObject({
      riskScore,
      reasonEvidence: {brand_mismatch: brand},
      riskyLinks: ['example.com/a'],
    });
  });

  test.each([
    'Royal Mail: see royalmail.com/a',
    'Barclays: see brclys.co/a',
    'Sent via FedEx, see example.com/a',
    'Bring an apple, see example.com/a',
    'Royal Mail: we deliver on Monday',
  ])('ignores %j', text => {
    expect(assessMessage(text).riskScore).toBe(0);
  });
});
